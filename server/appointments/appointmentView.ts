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
  select to_json(dentist) from (
    select
      case when deleted_at is null then display_name else ${sql.lit(DELETED_USER_NAME)} end as "displayName",
      deleted_at is not null as deleted,
      clinic_name as "clinicName",
      address,
      phone,
      offers_earlier_times as "offersEarlierTimes"
    from users join dentist_profiles on user_id = users.id
    where users.id = ${viewer.role === 'dentist' ? viewer.id : sql`appointments.dentist_id`}
  ) as dentist
)`;

const appointmentJson = (viewer: Party, now: Date) => sql<Appointment>`(
  select to_json(appointment) from (
    select
      appointments.id,
      dentist_id as "dentistId",
      patient_id as "patientId",
      case when kind = 'family' then record_id end as "familyMemberId",
      case when kind = 'walk_in' then full_name end as "walkInName",
      case when kind = 'walk_in' then phone end as "walkInPhone",
      iso(start_at) as "startAt",
      iso(end_at) as "endAt",
      timezone,
      status,
      reason,
      ${viewer.role === 'dentist' ? sql`dentist_note as "dentistNote",` : sql``}
      cancelled_by as "cancelledBy",
      cancel_reason as "cancelReason",
      iso(reminder_sent_at) as "reminderSentAt",
      iso(created_at) as "createdAt",
      iso(updated_at) as "updatedAt",
      version,
      visit_type ->> 'id' as "visitTypeId",
      visit_type as "visitType",
      replaces_id as "replacesId",
      iso(${replacedStart(now)}) as "replacesStartAt",
      ${moveRequestId} as "moveRequestId",
      replaced_by_id as "replacedById",
      wants_earlier_since is not null as "wantsEarlier",
      ${dentistJson(viewer)} as dentist,
      ${patientJson} as patient
    from patient_records where (dentist_id, id) = (appointments.dentist_id, record_id)
  ) as appointment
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
