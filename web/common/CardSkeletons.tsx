import { Card, Group, Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const LINE_WIDTHS = ['45%', '60%', '35%'];

export function CardSkeletons() {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="progressbar" aria-label={t('common.loading')}>
      {LINE_WIDTHS.map(width => (
        <Card key={width}>
          <Group wrap="nowrap">
            <Skeleton circle height={48} />
            <Stack flex={1} gap="sm">
              <Skeleton height={14} width={width} />
              <Skeleton height={10} width="25%" />
            </Stack>
          </Group>
        </Card>
      ))}
    </Stack>
  );
}
