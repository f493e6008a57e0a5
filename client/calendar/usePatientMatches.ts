import type { Patient } from '@molaro/core/api/patients';
import { useEffect, useState } from 'react';
import { usePatients } from '../queries/patients';

const TYPING_PAUSE = 200;
const MOST_MATCHES = 5;

/** The dentist's patients and returning walk-ins that fit a name or a phone as it is typed. */
export function usePatientMatches(typed: string): Patient[] {
  const [searched, setSearched] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearched(typed.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data = [], isPlaceholderData } = usePatients({
    q: searched,
    limit: MOST_MATCHES,
  });
  return searched === '' || isPlaceholderData
    ? []
    : data.filter(patient => !patient.deleted);
}
