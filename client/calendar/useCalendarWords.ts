import type { Appointment } from '@molaro/core/api/appointments';
import type { Block } from '@molaro/core/api/calendar';
import type { Patient } from '@molaro/core/api/patients';
import { clinicDateOf, clinicTimeOf } from '@molaro/core/clinicTime';
import { intervalOf, type Timed } from '@molaro/core/intervals';
import { useTranslation } from 'react-i18next';
import { readablePhone } from '../formats/phoneNumber';
import { useFormats } from '../formats/useFormats';
import type { PagedQuery } from '../queries/usePagedQuery';
import type { Entry } from './entries';
import { useSchedule } from './useSchedule';

function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** How the dentist's screens describe people, times and calendar entries. */
export function useCalendarWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useSchedule();

  const name = (patient: Patient) =>
    formats.personName(patient.fullName, patient.deleted);
  const origin = ({ kind, bookedBy }: Patient) =>
    joined(
      kind === 'walk_in' && t('patients.kinds.walk_in'),
      bookedBy && t('calendar.bookedBy', { name: bookedBy }),
    );

  /** `Mon, 11 January, 09:00 – 10:00`, or the two ends of something longer. */
  function period(timed: Timed): string {
    const { start, end } = intervalOf(timed);
    const [from, to] = [
      clinicDateOf(start, timezone),
      clinicDateOf(end - 1, timezone),
    ];
    const isWholeDays = [start, end].every(
      instant => clinicTimeOf(instant, timezone) === '00:00',
    );
    if (from === to) {
      const day = formats.day(from, timezone);
      return isWholeDays ? day : `${day}, ${formats.timeSpan(timed, timezone)}`;
    }
    return isWholeDays
      ? formats.dateSpan(from, to)
      : `${formats.dayAndTime(start, timezone)} – ${formats.dayAndTime(end, timezone)}`;
  }

  function captionOf(entry: Entry): {
    title: string;
    state?: string;
    note: string | null;
  } {
    switch (entry.kind) {
      case 'appointment':
        return {
          title: name(entry.patient),
          state: t(`status.${entry.status}`),
          note: joined(
            entry.visitType?.name,
            entry.reason,
            origin(entry.patient),
          ),
        };
      case 'block':
        return { title: t('calendar.blocked'), note: entry.note };
      case 'held':
        return {
          title: t('calendar.heldUntil', {
            time: clinicTimeOf(entry.expiresAt, timezone),
          }),
          note: t('calendar.offeredTo', { name: entry.patientName }),
        };
    }
  }

  return {
    name,
    period,
    /** `New patient`, or `4 visits · 1 no-show · Booked by Ana Pop` */
    history(patient: Patient): string {
      const { visitCount, noShowCount } = patient;
      const past = joined(
        visitCount > 0 && t('calendar.visits', { count: visitCount }),
        noShowCount > 0 && t('calendar.noShows', { count: noShowCount }),
      );
      return joined(past || t('calendar.newPatient'), origin(patient));
    },
    /** What tells two people of one name apart. */
    identity: (patient: Patient) =>
      joined(patient.phone && readablePhone(patient.phone), origin(patient)),
    visit: (appointment: Appointment) =>
      joined(name(appointment.patient), period(appointment)),
    visitType: ({ visitType }: Appointment) =>
      visitType && formats.visitType(visitType),
    /** On a request to move, the time that the patient has now. */
    timeToReplace: ({ status, replacesStartAt }: Appointment) =>
      status === 'requested' && replacesStartAt
        ? formats.dayAndTime(replacesStartAt, timezone)
        : null,
    /** Whether the patient will hear of a new time. */
    moveNotice: ({ patient }: Appointment) =>
      t(
        patient.accountId || patient.phone
          ? 'calendar.move.told'
          : 'calendar.move.notTold',
        { name: name(patient) },
      ),
    block: (block: Block) => joined(period(block), block.note),
    /** `Requests (2)` */
    counted(
      title: string,
      { data = [], hasNextPage }: PagedQuery<Appointment>,
    ): string {
      return data.length === 0
        ? title
        : `${title} (${data.length}${hasNextPage ? '+' : ''})`;
    },
    /** Why a cancelled appointment ended. */
    ending({ replacedById, cancelledBy }: Appointment): string | null {
      if (replacedById) {
        return t('patients.moved');
      }
      return cancelledBy && t(`patients.cancelledBy.${cancelledBy}`);
    },
    entry(entry: Entry) {
      const { title, state, note } = captionOf(entry);
      return {
        title,
        state,
        detail: state && joined(clinicTimeOf(entry.startAt, timezone), state),
        note,
        spoken: [title, period(entry), state, note].filter(Boolean).join(', '),
      };
    },
  };
}
