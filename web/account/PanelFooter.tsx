import { Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { paths } from '../routes/paths';
import { LanguageSwitch } from './LanguageSwitch';

export function PanelFooter() {
  const { t } = useTranslation();
  return (
    <Group justify="center" gap="xs">
      <LanguageSwitch />
      <Button component={Link} to={paths.privacy} variant="subtle" size="sm">
        {t('account.privacy.title')}
      </Button>
    </Group>
  );
}
