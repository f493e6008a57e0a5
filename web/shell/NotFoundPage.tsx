import { Signpost } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { OpenCalendarButton } from '../common/OpenCalendarButton';
import { Page } from '../common/Page';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('web.notFound.title')}>
      <EmptyState
        icon={Signpost}
        title={t('web.notFound.title')}
        hint={t('web.notFound.hint')}
      >
        <OpenCalendarButton />
      </EmptyState>
    </Page>
  );
}
