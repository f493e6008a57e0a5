import { useUser } from '@molaro/client/state/clientState';
import { DEFAULT_TIMEZONE } from '@molaro/core/clinicTime';

export function useClinicTimezone(): string {
  return useUser()?.dentist?.timezone ?? DEFAULT_TIMEZONE;
}
