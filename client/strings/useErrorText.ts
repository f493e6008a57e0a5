import { apiErrors, isFieldProblem } from '@molaro/core/errors';
import { useTranslation } from 'react-i18next';
import { ApiError, type FailureCode } from '../connection/ApiError';

function isFailureCode(code: string): code is FailureCode {
  return code === 'offline' || code in apiErrors;
}

/** Puts failures into the user's language. A code from a newer server gets general words. */
export function useErrorText() {
  const { t } = useTranslation();
  const ofCode = (code: string) =>
    t(`errors.${isFailureCode(code) ? code : 'internal'}`);

  return {
    ofCode,
    /** For what a call rejected with. */
    ofFailure: (error: unknown) =>
      ofCode(error instanceof ApiError ? error.reply.code : 'internal'),
    /** For a form field's error, whose message is a problem code. */
    ofField(error: { message?: string } | undefined): string | undefined {
      if (!error?.message) {
        return undefined;
      }
      return isFieldProblem(error.message)
        ? t(`fieldProblems.${error.message}`)
        : ofCode(error.message);
    },
  };
}
