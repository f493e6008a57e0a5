import type { Appointment } from '@molaro/core/api/appointments';
import { DELETED_USER_NAME } from '@molaro/core/vocabulary';
import { sql } from 'kysely';
import { partyColumn, type Party } from '../accounts/caller';
import type { Change } from '../change';
import type { Database } from '../db/database';
import { moveRequestId, replacedStart } from '../moves/moveLinks';
import { patientJson } from '../patients/patientView';
import { notFound } from '../Refusal';

// PostgreSQL builds the reply: a busy week then costs this process half of what mapping rows does.

/** Naming the dentist, where it is the viewer, has this built once rather than for each row. */
const dentistJson = (viewer: Party) => sql`(
  select json_build_object(
    'displayName', case when deleted_at is null then display_name else ${sql.lit(DELETED_USER_NAME)} end,
    'deleted', deleted_at is not null,
    'clinicName', clinic_name,
    'address', address,
    'phone', phone,
    'offersEarlierTimes', offers_earlier_times
  ) from users join dentist_profiles on user_id = users.id
  where users.id = ${viewer.role === 'dentist' ? viewer.id : sql`appointments.dentist_id`}
)`;

const appointmentJson = (viewer: Party, now: Date) => sql<Appointment>`(
  select json_build_object(
    'id', appointments.id,
    'dentistId', dentist_id,
    'patientId', patient_id,
    'familyMemberId', case when kind = 'family' then record_id end,
    'walkInName', case when kind = 'walk_in' then full_name end,
    'walkInPhone', case when kind = 'walk_in' then phone end,
    'startAt', iso(start_at),
    'endAt', iso(end_at),
    'timezone', timezone,
    'status', status,
    'reason', reason,
    ${viewer.role === 'dentist' ? sql`'dentistNote', dentist_note,` : sql``}
    'cancelledBy', cancelled_by,
    'cancelReason', cancel_reason,
    'reminderSentAt', iso(reminder_sent_at),
    'createdAt', iso(created_at),
    'updatedAt', iso(updated_at),
    'version', version,
    'visitTypeId', visit_type ->> 'id',
    'visitType', visit_type,
    'replacesId', replaces_id,
    'replacesStartAt', iso(${replacedStart(now)}),
    'moveRequestId', ${moveRequestId},
    'replacedById', replaced_by_id,
    'wantsEarlier', wants_earlier_since is not null,
    'dentist', ${dentistJson(viewer)},
    'patient', ${patientJson}
  )
  from patient_records where (dentist_id, id) = (appointments.dentist_id, record_id)
)`;

/** Only ever the viewer's own, so that anyone else's appointment is simply not found. */
export function selectAppointments(
  database: Database,
  viewer: Party,
  now: Date,
) {
  return database
    .selectFrom('appointments')
    .innerJoin('dentistProfiles', 'userId', 'dentistId')
    .select(appointmentJson(viewer, now).as('appointment'))
    .where(partyColumn(viewer), '=', viewer.id);
}

export async function fetchAppointments(
  query: ReturnType<typeof selectAppointments>,
): Promise<Appointment[]> {
  const rows = await query.execute();
  return rows.map(row => row.appointment);
}

export async function loadAppointment(
  { database, now }: Pick<Change, 'database' | 'now'>,
  viewer: Party,
  id: string,
): Promise<Appointment> {
  const { appointment } = await selectAppointments(database, viewer, now)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return appointment;
}
