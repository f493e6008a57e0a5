import { Text } from '@mantine/core';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { useFormats } from '@molaro/client/formats/useFormats';
import { useStatistics } from '@molaro/client/queries/statistics';
import { useNow } from '@molaro/client/useNow';
import { defaultStatisticsRange } from '@molaro/core/api/statistics';
import { clinicDateOf } from '@molaro/core/clinicTime';
import { useTranslation } from 'react-i18next';
import { Page } from '../common/Page';
import { PageHeader } from '../common/PageHeader';
import { QueryView } from '../common/QueryView';
import { SectionCard } from '../common/SectionCard';
import { StatusCountList } from '../common/StatusCountList';
import { useAddressState } from '../routes/useAddressState';
import { HeadlineFigures } from './HeadlineFigures';
import { RangePicker } from './RangePicker';
import { findRangeProblem } from './ranges';
import classes from './StatisticsPage.module.css';
import { WeeksCard } from './WeeksCard';

export function StatisticsPage() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = clinicDateOf(useNow(), useSchedule().timezone);
  const [{ from = '', to = '' }, change] = useAddressState();
  const range = findRangeProblem({ from, to })
    ? defaultStatisticsRange(today)
    : { from, to };
  const query = useStatistics(range);

  return (
    <Page title={t('statistics.title')}>
      <PageHeader title={t('statistics.title')}>
        <Text c="dimmed" mt={4}>
          {formats.fullDate(range.from)} – {formats.fullDate(range.to)}
        </Text>
      </PageHeader>
      <RangePicker
        today={today}
        range={range}
        onChange={chosen => change({ ...chosen })}
      />
      <QueryView query={query}>
        {statistics => (
          <div className={classes.report} aria-busy={query.isPlaceholderData}>
            <div className={classes.headlines}>
              <HeadlineFigures statistics={statistics} />
            </div>
            <WeeksCard statistics={statistics} />
            <SectionCard title={t('statistics.byStatus')}>
              <StatusCountList counts={statistics.counts} />
            </SectionCard>
          </div>
        )}
      </QueryView>
    </Page>
  );
}
