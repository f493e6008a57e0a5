import { Navigate, type NavigateProps } from 'react-router';
import { PageLoader } from '../common/PageLoader';

/** Replaces the address, and shows a spinner while the new page downloads. */
export function Redirect({ to, state }: Pick<NavigateProps, 'to' | 'state'>) {
  return (
    <>
      <PageLoader />
      <Navigate to={to} state={state} replace />
    </>
  );
}
