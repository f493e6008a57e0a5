import { Button, Group } from '@mantine/core';
import { useSignInForm } from '@molaro/client/account/useSignInForm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { PanelPage } from '../common/PanelPage';
import { paths } from '../routes/paths';
import { CodeForm } from './CodeForm';
import { LanguageSwitch } from './LanguageSwitch';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const { t } = useTranslation();
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);
  // Held here, so that "Change address" returns to the address as it was typed.
  const signIn = useSignInForm('password', setCodeSentTo);

  const footer = (
    <Group justify="center" gap="xs">
      <LanguageSwitch />
      <Button component={Link} to={paths.privacy} variant="subtle" size="sm">
        {t('account.privacy.title')}
      </Button>
    </Group>
  );

  return (
    <PanelPage title={t('common.signIn')} footer={footer}>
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
