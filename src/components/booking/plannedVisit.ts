import type { DentistDetail } from '@molaro/core/api/dentists';
import { minutesBetween } from '@molaro/core/time';
import type { BookingChoices } from '../../routes/routeList';

export type PlannedVisit = ReturnType<typeof plannedVisitOf>;

/** A visit type that the dentist has removed meanwhile counts as none. */
export function plannedVisitOf(
  dentist: DentistDetail,
  { visitTypeId, replaces }: BookingChoices,
) {
  const visitType = dentist.visitTypes.find(type => type.id === visitTypeId);
  const movedMinutes =
    replaces && minutesBetween(replaces.startAt, replaces.endAt);
  return {
    visitType,
    minutes: movedMinutes ?? visitType?.minutes ?? dentist.slotMinutes,
    /** Asks the server for the starts at which the whole visit fits. */
    slotsQuery: { visitTypeId: visitType?.id, minutes: movedMinutes },
  };
}
