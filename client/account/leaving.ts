import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '../clientContext';
import { useClientSelector } from '../state/clientState';
import { useAccount } from './signedIn';

export function useSignOut() {
  const { t } = useTranslation();
  const { api, session } = useClient();
  const count = useClientSelector(state => state.outbox.entries.length);

  const signOut = useMutation({
    async mutationFn() {
      // Neither awaited nor required: signing out has to work without a connection.
      api.account.logOut().catch(() => {});
      await session.end();
    },
  });

  return {
    signOut: () => signOut.mutate(),
    losesMessages: count > 0,
    warning:
      count > 0
        ? t('account.signOut.unsent', { count })
        : t('account.signOut.message'),
  };
}

export function useAccountDeletion(announce: (text: string) => void) {
  const { t } = useTranslation();
  const { api, session } = useClient();
  const role = useAccount().dentist ? 'dentist' : 'patient';

  const deletion = useMutation({
    async mutationFn() {
      await api.account.remove();
      await session.end();
      announce(t('account.deletion.done'));
    },
  });

  const whatStays = t(`account.deletion.${role}.stays`);
  return {
    deletion,
    whatGoes: t(`account.deletion.${role}.goes`),
    whatStays,
    warning: t('account.deletion.confirmMessage', { whatStays }),
  };
}
