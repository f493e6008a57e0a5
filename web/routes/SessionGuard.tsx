import { useUser } from '@molaro/client/state/clientState';
import type { User } from '@molaro/core/api/accounts';
import { useState } from 'react';
import { createPath, Outlet, useLocation } from 'react-router';
import { paths } from './paths';
import { Redirect } from './Redirect';

const homes = {
  visitor: paths.signIn,
  newcomer: paths.setup,
  patient: paths.patientAccount,
  dentist: paths.calendar,
};

type Audience = keyof typeof homes;

function audienceOf(user: User | null): Audience {
  return user ? (user.role ?? 'newcomer') : 'visitor';
}

/**
 * Shows its routes to one audience and sends everyone else where they belong. It remembers who
 * arrived, so each guard needs a `key` of its own.
 */
export function SessionGuard({ admits }: { admits: Audience }) {
  const location = useLocation();
  const audience = audienceOf(useUser());
  const [arrivedAs] = useState(audience);

  if (audience === admits) {
    return <Outlet />;
  }

  // A visitor's page is kept through sign-in and set-up. The page of a dentist who signs out is
  // not: the next person at the desk starts afresh.
  const isTurnedAway = admits === 'dentist' && arrivedAs !== 'dentist';
  const destination: string | undefined = isTurnedAway
    ? createPath(location)
    : location.state?.destination;

  return audience === 'dentist' ? (
    <Redirect to={destination ?? homes.dentist} />
  ) : (
    <Redirect to={homes[audience]} state={{ destination }} />
  );
}
