import { failedWith } from '@molaro/client/connection/ApiError';
import { useCreateAppointment } from '@molaro/client/queries/appointments';
import { useSlotWeek } from '@molaro/client/queries/dentists';
import { useFamily } from '@molaro/client/queries/family';
import type { DentistDetail } from '@molaro/core/api/dentists';
import { clinicDateOf } from '@molaro/core/clinicTime';
import type { RootRoutes } from '../../routes/routeList';
import { plannedVisitOf } from './plannedVisit';

const LOST_SLOT_CODES = ['slot_taken', 'not_a_slot', 'time_passed'] as const;

/** What the request form is about to ask for, and the call that asks for it. */
export function useVisitRequest(
  dentist: DentistDetail,
  choices: RootRoutes['RequestForm'],
) {
  const { startAt, replaces } = choices;
  const visit = plannedVisitOf(dentist, choices);
  const creation = useCreateAppointment();

  // The Family screen opens from the form, and the chosen person can be removed there.
  const isNotInFamily = useFamily().data?.every(
    member => member.id !== choices.familyMemberId,
  );
  const familyMemberId = isNotInFamily ? undefined : choices.familyMemberId;

  // A visit type picked on the form may be longer than the gap at this time.
  const { data: week } = useSlotWeek(
    dentist.id,
    { ...visit.slotsQuery, from: clinicDateOf(startAt, dentist.timezone) },
    visit.visitType !== undefined,
  );
  const isNotOffered = week?.days
    .flatMap(day => day.slots)
    .every(slot => slot.startAt !== startAt);
  // After a lost reply, what fills the gap may be the patient's own request.
  const isTooLong = Boolean(visit.visitType && isNotOffered) && creation.isIdle;

  return {
    visit,
    familyMemberId,
    creation,
    isTooLong,
    needsAnotherTime:
      isTooLong ||
      LOST_SLOT_CODES.some(code => failedWith(creation.error, code)),
    send(reason: string | null | undefined, onSuccess: () => void) {
      creation.mutate(
        {
          dentistId: dentist.id,
          startAt,
          reason,
          familyMemberId,
          visitTypeId: visit.visitType?.id,
          replacesId: replaces?.id,
        },
        { onSuccess },
      );
    },
  };
}
