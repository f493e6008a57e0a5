import { addMilliseconds, MINUTE } from '@molaro/core/time';
import { ok } from './http';
import { at } from './times';

// `when` is clinic time, such as `2027-02-01 10:00`.

export function span(when, minutes = 30) {
  return {
    startAt: at(when),
    endAt: addMilliseconds(at(when), minutes * MINUTE).toISOString(),
  };
}

/** Resolves with the reply, whatever its status. */
export function tryRequest(patient, dentist, when, fields = {}) {
  return patient.post('/appointments', {
    dentistId: dentist.id,
    startAt: at(when),
    ...fields,
  });
}

export function requestVisit(patient, dentist, when, fields = {}) {
  return ok(tryRequest(patient, dentist, when, fields));
}

export function setStatus(person, appointment, status, fields = {}) {
  return ok(
    person.patch(`/appointments/${appointment.id}`, { status, ...fields }),
  );
}

export async function confirmedVisit(patient, dentist, when, fields = {}) {
  return setStatus(
    dentist,
    await requestVisit(patient, dentist, when, fields),
    'confirmed',
  );
}

export function walkInVisit(dentist, when, fields = {}) {
  return ok(
    dentist.post('/appointments', {
      walkInName: 'Vlad Oprea',
      ...span(when),
      ...fields,
    }),
  );
}

export function reload(person, appointment) {
  return ok(person.get(`/appointments/${appointment.id}`));
}

/** The instants at which this dentist's free slots start on that date. */
export async function freeStarts(person, dentist, date, query = '') {
  const { days } = await ok(
    person.get(`/dentists/${dentist.id}/slots?from=${date}${query}`),
  );
  return days[0].slots.map(slot => slot.startAt);
}

/** Active appointments that overlap each other or a block. */
export function overlappingPairs(world) {
  return world.sql(`
    select first.id, second.id as other_id
    from appointments as first
    join busy_times as second on second.dentist_id = first.dentist_id and second.id <> first.id
    where first.status in ('requested', 'confirmed') and second.held_until is null
      and first.start_at < second.end_at and second.start_at < first.end_at
  `);
}
