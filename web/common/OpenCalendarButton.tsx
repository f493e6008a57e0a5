import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { paths } from '../routes/paths';

export function OpenCalendarButton() {
  const { t } = useTranslation();
  return (
    <Button component={Link} to={paths.calendar}>
      {t('calendar.open')}
    </Button>
  );
}
