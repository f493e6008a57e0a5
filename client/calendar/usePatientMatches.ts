import type { Patient } from '@molaro/core/api/patients';
import { usePatients } from '../queries/patients';
import { usePausedText } from '../usePausedText';

const MOST_MATCHES = 5;

/** The dentist's patients and returning walk-ins that fit a name or a phone as it is typed. */
export function usePatientMatches(typed: string): Patient[] {
  const searched = usePausedText(typed.trim());
  const { data = [], isPlaceholderData } = usePatients({
    q: searched,
    limit: MOST_MATCHES,
  });
  return searched === '' || isPlaceholderData
    ? []
    : data.filter(patient => !patient.deleted);
}
