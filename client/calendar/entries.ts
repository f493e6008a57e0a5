import type { Appointment } from '@molaro/core/api/appointments';
import type { Block, Calendar, HeldTime } from '@molaro/core/api/calendar';
import { palette, statusColours } from '../palette';

/** Anything that the dentist's calendar draws. */
export type Entry =
  | ({ kind: 'appointment' } & Appointment)
  | ({ kind: 'block' } & Block)
  | ({ kind: 'held' } & HeldTime);

export type Times = Pick<Appointment, 'startAt' | 'endAt'>;

export interface Move {
  appointment: Appointment;
  to: Times;
}

interface EntryOptions {
  showsCalledOff?: boolean;
  /** Drawn at its new time while it waits for confirmation. */
  move?: Move | null;
}

export function isCalledOff(entry: Entry): boolean {
  return (
    entry.kind === 'appointment' &&
    (entry.status === 'declined' || entry.status === 'cancelled')
  );
}

export function entriesOf(
  calendar: Calendar | undefined,
  { showsCalledOff, move }: EntryOptions = {},
): Entry[] {
  if (!calendar) {
    return [];
  }
  const appointments = calendar.appointments.map((appointment): Entry => ({
    kind: 'appointment',
    ...appointment,
    ...(move?.appointment.id === appointment.id && move.to),
  }));
  return [
    ...appointments.filter(entry => showsCalledOff || !isCalledOff(entry)),
    ...calendar.blocks.map((block): Entry => ({ kind: 'block', ...block })),
    ...calendar.heldTimes.map((held): Entry => ({ kind: 'held', ...held })),
  ];
}

export function coloursOf(entry: Entry): { fill: string; stripe: string } {
  switch (entry.kind) {
    case 'appointment':
      return statusColours[entry.status];
    case 'block':
      return { fill: palette.inset, stripe: palette.blockedStripe };
    case 'held':
      return { fill: palette.card, stripe: palette.bandStart };
  }
}
