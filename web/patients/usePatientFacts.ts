import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { readablePhone } from '@molaro/client/formats/phoneNumber';
import { useFormats } from '@molaro/client/formats/useFormats';
import type { ListedPatient } from '@molaro/core/api/patients';
import { clinicDateOf } from '@molaro/core/clinicTime';
import { useTranslation } from 'react-i18next';
import { NO_VALUE } from '../common/noValue';

/** What the list and the patient's own page both say about them, in words. */
export function usePatientFacts(patient: ListedPatient) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useSchedule();
  const { fullName, deleted, kind, bookedBy, phone, lastVisitAt, nextVisitAt } =
    patient;

  return {
    name: formats.personName(fullName, deleted),
    kind: deleted ? null : t(`patients.kinds.${kind}`, { name: bookedBy }),
    phone: phone ? readablePhone(phone) : NO_VALUE,
    lastVisit: lastVisitAt
      ? formats.fullDate(clinicDateOf(lastVisitAt, timezone))
      : NO_VALUE,
    nextVisit: nextVisitAt
      ? formats.dayAndTime(nextVisitAt, timezone)
      : NO_VALUE,
  };
}
