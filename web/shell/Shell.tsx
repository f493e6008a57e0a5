import { useClientSelector } from '@molaro/client/state/clientState';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { useAskBeforeUnload } from '../common/useAskBeforeUnload';
import { LiveAlerts } from '../notifications/LiveAlerts';
import classes from './Shell.module.css';
import { Sidebar } from './Sidebar';

/** The frame around a dentist's pages. */
export function Shell() {
  const { t } = useTranslation();
  const hasUnsentText = useClientSelector(
    ({ outbox }) =>
      outbox.entries.length > 0 ||
      outbox.drafts.some(({ text }) => text.trim()),
  );
  // Drafts and waiting messages are saved with their tab alone.
  useAskBeforeUnload(hasUnsentText);

  return (
    <div className={classes.shell}>
      <a href="#content" className={classes.skipLink}>
        {t('web.skipToContent')}
      </a>
      <Sidebar />
      <main id="content" tabIndex={-1} className={classes.content}>
        <Outlet />
      </main>
      <LiveAlerts />
    </div>
  );
}
