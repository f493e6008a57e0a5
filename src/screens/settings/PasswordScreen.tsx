import { useAccount } from '@molaro/client/account/signedIn';
import { usePasswordForm } from '@molaro/client/account/usePasswordForm';
import { useTranslation } from 'react-i18next';
import {
  currentPasswordInput,
  newPasswordInput,
} from '../../components/account/passwordInput';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { FormScreen } from '../../components/settings/FormScreen';
import { useLeaveSaved } from '../../components/settings/useLeaveSaved';

export function PasswordScreen() {
  const { t } = useTranslation();
  const { hasPassword } = useAccount();
  const { form, submission } = usePasswordForm(useLeaveSaved());
  return (
    <FormScreen submission={submission}>
      <Card>
        {hasPassword && (
          <FormTextField
            control={form.control}
            name="currentPassword"
            label={t('account.password.current')}
            hint={t('account.password.currentHint')}
            {...currentPasswordInput}
          />
        )}
        <FormTextField
          control={form.control}
          name="password"
          label={t('account.password.new')}
          hint={t('account.password.newHint')}
          {...newPasswordInput}
        />
        <Notice
          text={t(
            hasPassword
              ? 'account.password.signsOutOthers'
              : 'account.password.noneYet',
          )}
        />
      </Card>
    </FormScreen>
  );
}
