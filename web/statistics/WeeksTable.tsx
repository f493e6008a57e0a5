import { Table } from '@mantine/core';
import { appointmentStatuses } from '@molaro/core/vocabulary';
import { useTranslation } from 'react-i18next';
import type { Week } from './useWeeks';

export function WeeksTable({ weeks }: { weeks: Week[] }) {
  const { t } = useTranslation();
  return (
    <Table.ScrollContainer type="native" minWidth={660} tabIndex={0}>
      <Table ta="right" horizontalSpacing={6}>
        <Table.Thead c="dimmed">
          <Table.Tr>
            <Table.Th>{t('statistics.week')}</Table.Th>
            {appointmentStatuses.map(status => (
              <Table.Th key={status} ta="right">
                {t(`status.${status}`)}
              </Table.Th>
            ))}
            <Table.Th ta="right">{t('statistics.total')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {weeks.map(week => (
            <Table.Tr key={week.weekStart}>
              <Table.Th scope="row" fw={500}>
                {week.name}
              </Table.Th>
              {appointmentStatuses.map(status => (
                <Table.Td key={status}>{week.counts[status]}</Table.Td>
              ))}
              <Table.Td fw={700}>{week.total}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
