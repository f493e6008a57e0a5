import { useSignInForm } from '@molaro/client/account/useSignInForm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelPage } from '../common/PanelPage';
import { CodeForm } from './CodeForm';
import { PanelFooter } from './PanelFooter';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const { t } = useTranslation();
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);
  // Held here, so that "Change address" returns to the address as it was typed.
  const signIn = useSignInForm('password', setCodeSentTo);

  return (
    <PanelPage title={t('common.signIn')} footer={<PanelFooter />}>
      {codeSentTo ? (
        <CodeForm
          email={codeSentTo}
          onChangeAddress={() => setCodeSentTo(null)}
        />
      ) : (
        <SignInForm {...signIn} />
      )}
    </PanelPage>
  );
}
