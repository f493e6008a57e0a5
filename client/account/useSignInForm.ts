import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useClient } from '../clientContext';
import { useLanguage } from './language';
import { useSubmission } from './useSubmission';

/** Every way but the password sends an email code; they differ in what the form explains. */
type SignInWay = 'password' | 'code' | 'newAccount' | 'forgotPassword';

/** The server checks the fields, which keeps zod off the web's first page. */
export function useSignInForm(
  firstWay: SignInWay,
  onCodeSent: (email: string) => void,
) {
  const { api, session } = useClient();
  const language = useLanguage();
  const [way, setWay] = useState(firstWay);
  const form = useForm({
    defaultValues: { email: '', password: '' },
  });

  const submission = useSubmission(form, async ({ email, password }) => {
    if (way === 'password') {
      await session.begin(await api.account.logIn({ email, password }));
    } else {
      await api.account.requestCode({ email, language });
      onCodeSent(email.trim());
    }
  });

  return {
    control: form.control,
    focusPassword: () => form.setFocus('password'),
    submission,
    way,
    chooseWay(chosen: SignInWay) {
      setWay(chosen);
      form.clearErrors();
      submission.reset();
    },
  };
}
