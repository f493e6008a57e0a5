import type { VisitType } from '@molaro/core/api/visitTypes';
import {
  clinicDateOf,
  clinicTimeOf,
  daysBetween,
} from '@molaro/core/clinicTime';
import type { Timed } from '@molaro/core/intervals';
import type { Clock, Instant } from '@molaro/core/time';
import type { Language } from '@molaro/core/vocabulary';
import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/ro';

export type Formats = ReturnType<typeof createFormats>;

/** Dates, times and figures in the user's language. A `date` is a clinic date, `YYYY-MM-DD`. */
export function createFormats(t: TFunction, language: Language, clock: Clock) {
  const written = (date: string, pattern: string) =>
    moment.utc(date).locale(language).format(pattern);
  const today = (timezone: string) => clinicDateOf(clock.now(), timezone);
  const decimal = (value: number, digits: number) =>
    value.toFixed(digits).replace('.', t('formats.decimalMark'));
  const price = (lei: number) =>
    t('formats.price', { lei: decimal(lei, Number.isInteger(lei) ? 0 : 2) });

  function nearbyDayName(date: string, timezone: string): string | undefined {
    const names = [
      t('formats.yesterday'),
      t('formats.today'),
      t('formats.tomorrow'),
    ];
    return names[daysBetween(today(timezone), date) + 1];
  }

  function namedDay(date: string, timezone: string, pattern: string): string {
    const isThisYear = date.slice(0, 4) === today(timezone).slice(0, 4);
    const name = nearbyDayName(date, timezone) ?? written(date, 'ddd');
    return `${name}, ${written(date, isThisYear ? pattern : `${pattern} YYYY`)}`;
  }

  return {
    /** `Mon` */
    weekday: (date: string) => written(date, 'ddd'),
    /** `Monday` for 1 */
    weekdayName(weekday: number): string {
      const name = moment
        .utc(0)
        .locale(language)
        .isoWeekday(weekday)
        .format('dddd');
      return name.charAt(0).toUpperCase() + name.slice(1);
    },
    /** `11 Jan` */
    shortDate: (date: string) => written(date, 'D MMM'),
    /** `11 January 2027` */
    fullDate: (date: string) => written(date, 'D MMMM YYYY'),
    /** `Mon, 11 January` or `Today, 7 January` */
    day: (date: string, timezone: string) => namedDay(date, timezone, 'D MMMM'),
    dayOf: (instant: Instant, timezone: string) =>
      namedDay(clinicDateOf(instant, timezone), timezone, 'D MMMM'),
    /** `11 – 17 January` or `29 Mar – 4 Apr` */
    dateSpan: (from: string, to: string) =>
      from.slice(0, 7) === to.slice(0, 7)
        ? `${written(from, 'D')} – ${written(to, 'D MMMM')}`
        : `${written(from, 'D MMM')} – ${written(to, 'D MMM')}`,
    /** `09:30 – 10:00` */
    timeSpan: ({ startAt, endAt }: Timed, timezone: string) =>
      `${clinicTimeOf(startAt, timezone)} – ${clinicTimeOf(endAt, timezone)}`,
    /** `Mon, 11 Jan, 11:00` */
    dayAndTime: (instant: Instant, timezone: string) =>
      `${namedDay(clinicDateOf(instant, timezone), timezone, 'D MMM')}, ${clinicTimeOf(instant, timezone)}`,
    /** `Today 15:30`, `Fri 09:00`, and `18 Jan 09:00` once a weekday alone could mislead. */
    briefMoment(instant: Instant, timezone: string): string {
      const date = clinicDateOf(instant, timezone);
      const daysAway = Math.abs(daysBetween(today(timezone), date));
      const day =
        daysAway === 0
          ? t('formats.today')
          : written(date, daysAway > 6 ? 'D MMM' : 'ddd');
      return `${day} ${clinicTimeOf(instant, timezone)}`;
    },
    /** `45 min`, `1 h` or `1 h 30 min` */
    duration(totalMinutes: number): string {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = Math.round(totalMinutes % 60);
      return [
        hours > 0 && t('formats.hours', { hours }),
        minutes > 0 && t('formats.minutes', { minutes }),
      ]
        .filter(Boolean)
        .join(' ');
    },
    /** `8.0 km` */
    distance: (kilometres: number) =>
      t('formats.distance', { kilometres: decimal(kilometres, 1) }),
    /** `150 lei` or `149.50 lei` */
    price,
    /** `Root canal · 500 lei`, or the name alone */
    visitType: (visitType: Pick<VisitType, 'name' | 'price'>) =>
      visitType.price === null
        ? visitType.name
        : `${visitType.name} · ${price(visitType.price)}`,
    /** `16.7%` for a sixth */
    percentage: (rate: number) => `${decimal(rate * 100, 1)}%`,
    /** A name, or "Deleted user" in the user's language. */
    personName: (name: string, isDeleted: boolean) =>
      isDeleted ? t('common.deletedUser') : name,
  };
}
