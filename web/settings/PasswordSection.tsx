import { Text } from '@mantine/core';
import { useAccount } from '@molaro/client/account/signedIn';
import { usePasswordForm } from '@molaro/client/account/usePasswordForm';
import { useTranslation } from 'react-i18next';
import { FormPasswordInput } from '../common/FormInput';
import { FormCard } from './FormCard';

export function PasswordSection({ onSaved }: { onSaved(): void }) {
  const { t } = useTranslation();
  const { email, hasPassword } = useAccount();
  const { form, submission } = usePasswordForm(onSaved);
  return (
    <FormCard title={t('account.password.title')} submission={submission}>
      <Text c="dimmed">
        {t(
          hasPassword
            ? 'account.password.signsOutOthers'
            : 'account.password.noneYet',
        )}
      </Text>
      {/* Tells a password manager whose password this is. */}
      <input hidden readOnly autoComplete="username" value={email} />
      {hasPassword && (
        <FormPasswordInput
          control={form.control}
          name="currentPassword"
          autoComplete="current-password"
          label={t('account.password.current')}
          description={t('account.password.currentHint')}
        />
      )}
      <FormPasswordInput
        control={form.control}
        name="password"
        autoComplete="new-password"
        label={t('account.password.new')}
        description={t('account.password.newHint')}
      />
    </FormCard>
  );
}
