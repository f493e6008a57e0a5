import { useDocumentTitle } from '@mantine/hooks';
import { useCounters } from '@molaro/client/queries/counters';
import { useTranslation } from 'react-i18next';

/** `(2) Calendar · Molaro`. Unread notifications cover new requests and messages too. */
export function useTabTitle(title: string): void {
  const { t } = useTranslation();
  const unread = useCounters().notifications;
  const name = `${title} · ${t('common.appName')}`;
  useDocumentTitle(unread > 0 ? `(${unread}) ${name}` : name);
}
