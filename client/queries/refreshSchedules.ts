import type { QueryClient } from '@tanstack/react-query';
import { refresh } from './refresh';

const SCHEDULE_QUERIES = [
  'appointments',
  'calendar',
  'counters',
  'dentists',
  'offers',
  'patients',
  'slots',
  'statistics',
];

/** Refetches all that a changed appointment, block or offer can show up in. */
export function refreshSchedules(queryClient: QueryClient): void {
  SCHEDULE_QUERIES.forEach(name => refresh(queryClient, [name]));
}
