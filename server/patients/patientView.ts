import type { Patient } from '@molaro/core/api/patients';
import { DELETED_USER_NAME } from '@molaro/core/vocabulary';
import { sql } from 'kysely';

/** For a query on `patientRecords`. */
export const patientJson = sql<Patient>`json_build_object(
  'id', patient_records.id,
  'kind', kind,
  'accountId', account_id,
  'fullName', case when deleted then ${sql.lit(DELETED_USER_NAME)} else full_name end,
  'deleted', deleted,
  'phone', phone,
  'birthYear', birth_year,
  'bookedBy', booked_by,
  'visitCount', visit_count,
  'noShowCount', no_show_count
)`;
