import type { Patient } from '@molaro/core/api/patients';
import { DELETED_USER_NAME } from '@molaro/core/vocabulary';
import { sql } from 'kysely';

/** For a query on `patientRecords`. */
export const patientJson = sql<Patient>`(
  select to_json(patient) from (
    select
      patient_records.id,
      kind,
      account_id as "accountId",
      case when deleted then ${sql.lit(DELETED_USER_NAME)} else full_name end as "fullName",
      deleted,
      phone,
      birth_year as "birthYear",
      booked_by as "bookedBy",
      visit_count as "visitCount",
      no_show_count as "noShowCount"
  ) as patient
)`;
