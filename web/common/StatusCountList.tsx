import { Progress, Text } from '@mantine/core';
import { statusColours } from '@molaro/client/palette';
import type { StatusCounts } from '@molaro/core/api/statistics';
import { appointmentStatuses } from '@molaro/core/vocabulary';
import { StatusChip } from './StatusChip';
import classes from './StatusCountList.module.css';

export function StatusCountList({ counts }: { counts: StatusCounts }) {
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  return (
    <ul className={classes.list}>
      {appointmentStatuses.map(status => (
        <li key={status} className={classes.row}>
          <StatusChip status={status} />{' '}
          <Progress
            aria-hidden
            size={6}
            w="100%"
            color={statusColours[status].stripe}
            value={total > 0 ? (100 * counts[status]) / total : 0}
          />
          <Text fw={600} ml="auto" c={counts[status] > 0 ? 'bright' : 'dimmed'}>
            {counts[status]}
          </Text>
        </li>
      ))}
    </ul>
  );
}
