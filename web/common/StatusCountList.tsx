import { Group, Stack, Text } from '@mantine/core';
import type { StatusCounts } from '@molaro/core/api/statistics';
import { appointmentStatuses } from '@molaro/core/vocabulary';
import { StatusChip } from './StatusChip';

export function StatusCountList({ counts }: { counts: StatusCounts }) {
  return (
    <Stack role="list" gap="xs">
      {appointmentStatuses.map(status => (
        <Group key={status} role="listitem" justify="space-between">
          <StatusChip status={status} />{' '}
          <Text fw={600} c={counts[status] > 0 ? 'bright' : 'dimmed'}>
            {counts[status]}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}
