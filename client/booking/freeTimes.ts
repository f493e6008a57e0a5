import type { Slot } from '@molaro/core/api/dentists';
import { clinicTimeOf } from '@molaro/core/clinicTime';
import { millisecondsOf } from '@molaro/core/time';

const PARTS_OF_DAY = [
  { name: 'morning', from: '00:00', until: '12:00' },
  { name: 'afternoon', from: '12:00', until: '18:00' },
  { name: 'evening', from: '18:00', until: '24:00' },
] as const;

/** A list that was saved or left open can hold times that have passed since. */
export function stillAhead(slots: Slot[], now: Date): Slot[] {
  return slots.filter(slot => millisecondsOf(slot.startAt) > now.getTime());
}

export function byPartOfDay(slots: Slot[], timezone: string) {
  return PARTS_OF_DAY.map(({ name, from, until }) => ({
    name,
    slots: slots.filter(slot => {
      const time = clinicTimeOf(slot.startAt, timezone);
      return from <= time && time < until;
    }),
  })).filter(part => part.slots.length > 0);
}
