import { codeRequestBody, loginBody } from '@molaro/core/api/signIn';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useClient } from '../clientContext';
import { formResolver } from '../formResolver';
import { useLanguage } from './language';
import { useSubmission } from './useSubmission';

/** Every way but the password sends an email code; they differ in what the form explains. */
export type SignInWay = 'password' | 'code' | 'newAccount' | 'forgotPassword';

const codeForm = codeRequestBody.extend({ password: z.string() });

export function useSignInForm(
  firstWay: SignInWay,
  onCodeSent: (email: string) => void,
) {
  const { api, session } = useClient();
  const language = useLanguage();
  const [way, setWay] = useState(firstWay);
  const form = useForm({
    resolver: formResolver(way === 'password' ? loginBody : codeForm),
    defaultValues: { email: '', password: '' },
  });

  const submission = useSubmission(form, async ({ email, password }) => {
    if (way === 'password') {
      await session.begin(await api.account.logIn({ email, password }));
    } else {
      await api.account.requestCode({ email, language });
      onCodeSent(email);
    }
  });

  return {
    control: form.control,
    submission,
    way,
    chooseWay(chosen: SignInWay) {
      setWay(chosen);
      form.clearErrors();
      submission.reset();
    },
  };
}
