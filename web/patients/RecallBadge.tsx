import { Text } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import { useTranslation } from 'react-i18next';

export function RecallBadge() {
  const { t } = useTranslation();
  return (
    <Text
      span
      size="xs"
      fw={600}
      px="xs"
      py={2}
      bdrs="xl"
      bg={palette.warningTile}
    >
      {t('patients.due')}
    </Text>
  );
}
