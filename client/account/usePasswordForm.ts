import { passwordBody, type PasswordBody } from '@molaro/core/api/signIn';
import { useForm } from 'react-hook-form';
import { useClient } from '../clientContext';
import { formResolver } from '../formResolver';
import { useSubmission } from './useSubmission';

export function usePasswordForm(onSaved: () => void) {
  const { api, checkConnection } = useClient();
  const form = useForm({
    resolver: formResolver(passwordBody),
    defaultValues: { currentPassword: '', password: '' },
  });

  async function save(body: PasswordBody) {
    await api.account.savePassword(body);
    // Reloads the user, who may have had no password until now.
    await checkConnection();
  }

  return { form, submission: useSubmission(form, save, onSaved) };
}
