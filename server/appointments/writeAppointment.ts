import type { Insertable, Updateable } from 'kysely';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row, Tables } from '../db/tables';

export type NewAppointment = Omit<
  Insertable<Tables['appointments']>,
  'dentistId' | 'createdAt' | 'updatedAt'
>;
export type AppointmentUpdate = Updateable<Tables['appointments']>;

export async function insertAppointment(
  calendar: LockedCalendar,
  fields: NewAppointment,
): Promise<Row<'appointments'>> {
  const { database, dentistId, now } = calendar;
  const appointment = await database
    .insertInto('appointments')
    .values({ ...fields, dentistId, createdAt: now, updatedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  announceAppointment(calendar, appointment);
  return appointment;
}

export async function updateAppointment(
  calendar: LockedCalendar,
  id: string,
  update: AppointmentUpdate,
): Promise<Row<'appointments'>> {
  const appointment = await calendar.database
    .updateTable('appointments')
    .set(expression => ({
      ...update,
      version: expression('version', '+', 1),
      updatedAt: calendar.now,
    }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  announceAppointment(calendar, appointment);
  return appointment;
}

function announceAppointment(
  calendar: LockedCalendar,
  { id, dentistId, patientId, status, version }: Row<'appointments'>,
) {
  calendar.announce([dentistId, patientId], 'appointment:changed', {
    id,
    status,
    version,
  });
}
