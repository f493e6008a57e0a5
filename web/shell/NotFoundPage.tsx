import { Button } from '@mantine/core';
import { Signpost } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { paths } from '../routes/paths';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('web.notFound.title')}>
      <EmptyState
        icon={Signpost}
        title={t('web.notFound.title')}
        hint={t('web.notFound.hint')}
      >
        <Button component={Link} to={paths.calendar}>
          {t('web.openCalendar')}
        </Button>
      </EmptyState>
    </Page>
  );
}
