import { SegmentedControl } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import type { Statistics } from '@molaro/core/api/statistics';
import { ChartColumn } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { OpenCalendarButton } from '../common/OpenCalendarButton';
import { SectionCard } from '../common/SectionCard';
import { useAddressState } from '../routes/useAddressState';
import { useWeeks } from './useWeeks';
import { WeeksChart } from './WeeksChart';
import { WeeksTable } from './WeeksTable';

export function WeeksCard({ statistics }: { statistics: Statistics }) {
  const { t } = useTranslation();
  const [{ view }, change] = useAddressState();
  const weeks = useWeeks(statistics);

  if (statistics.total === 0) {
    return (
      <SectionCard title={t('statistics.perWeek')}>
        <EmptyState
          icon={ChartColumn}
          title={t('statistics.empty.title')}
          hint={t('statistics.empty.hint')}
        >
          <OpenCalendarButton />
        </EmptyState>
      </SectionCard>
    );
  }

  const viewSwitch = (
    <SegmentedControl
      aria-label={t('statistics.showAs')}
      bg={palette.inset}
      value={view === 'table' ? 'table' : 'chart'}
      onChange={value => change({ view: value })}
      data={[
        { value: 'chart', label: t('statistics.chart') },
        { value: 'table', label: t('statistics.table') },
      ]}
    />
  );
  return (
    <SectionCard title={t('statistics.perWeek')} actions={viewSwitch}>
      {view === 'table' ? (
        <WeeksTable weeks={weeks} />
      ) : (
        <WeeksChart weeks={weeks} />
      )}
    </SectionCard>
  );
}
