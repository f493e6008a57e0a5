import { useFormats } from '@molaro/client/formats/useFormats';
import type { Statistics } from '@molaro/core/api/statistics';
import { addDays } from '@molaro/core/clinicTime';

export type Week = ReturnType<typeof useWeeks>[number];

/** Names each week by the days that were counted, since the range can cut the first and the last short. */
export function useWeeks({ from, to, weeks }: Statistics) {
  const formats = useFormats();
  return weeks.map(week => {
    const sunday = addDays(week.weekStart, 6);
    const firstDay = week.weekStart < from ? from : week.weekStart;
    const lastDay = sunday > to ? to : sunday;
    return {
      ...week,
      firstDay,
      name:
        firstDay === lastDay
          ? formats.fullDate(lastDay)
          : `${formats.dateSpan(firstDay, lastDay)} ${lastDay.slice(0, 4)}`,
    };
  });
}
