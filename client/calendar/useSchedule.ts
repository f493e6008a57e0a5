import { DEFAULT_TIMEZONE } from '@molaro/core/clinicTime';
import type { Schedule } from '@molaro/core/slots';
import { useUser } from '../state/clientState';

// A dentist's screen can draw once more while its user signs out.
const NO_SCHEDULE: Schedule = {
  timezone: DEFAULT_TIMEZONE,
  slotMinutes: 30,
  workingHours: [],
};

/** The signed-in dentist's time zone, slot length and working hours. */
export function useSchedule(): Schedule {
  return useUser()?.dentist ?? NO_SCHEDULE;
}
