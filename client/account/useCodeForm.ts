import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useClient } from '../clientContext';
import { failedWith } from '../connection/ApiError';
import { useLanguage } from './language';
import { useSubmission } from './useSubmission';

export function useCodeForm(email: string) {
  const { api, session } = useClient();
  const language = useLanguage();
  const form = useForm({ defaultValues: { code: '' } });

  const submission = useSubmission(form, async ({ code }) => {
    try {
      await session.begin(await api.account.verifyCode({ email, code }));
    } catch (error) {
      if (!failedWith(error, 'wrong_code')) {
        throw error;
      }
      form.setError('code', { message: 'wrong_code' }, { shouldFocus: true });
    }
  });

  const resend = useMutation({
    mutationFn: () => api.account.requestCode({ email, language }),
    onSuccess: () => form.resetField('code'),
  });

  return { control: form.control, submission, resend };
}
