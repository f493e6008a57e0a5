import type {
  Appointment,
  NewAppointmentBody,
} from '@molaro/core/api/appointments';
import type { Party } from '../accounts/caller';
import { lockAccount } from '../accounts/users';
import { makeChange } from '../change';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { loadAppointment } from './appointmentView';
import { bookAsDentist } from './bookAsDentist';
import { requestAsPatient } from './requestAsPatient';

/** A repeat with the same key gets the first appointment back. */
export function createAppointment(
  context: Context,
  creator: Party,
  body: NewAppointmentBody,
  key?: string,
): Promise<Appointment> {
  return makeChange(context, async change => {
    // One user's attempts take turns, which holds both the key and the limit on pending requests.
    const account = await lockAccount(change.database, creator.id);
    const idempotencyKey = key && `${creator.id} ${key}`;
    const create =
      creator.role === 'patient' ? requestAsPatient : bookAsDentist;

    const { id } =
      (await findByKey(change.database, idempotencyKey)) ??
      (await create(change, account, body, idempotencyKey));
    return loadAppointment(change.database, creator, id);
  });
}

async function findByKey(database: Database, idempotencyKey?: string) {
  return idempotencyKey
    ? database
        .selectFrom('appointments')
        .select('id')
        .where('idempotencyKey', '=', idempotencyKey)
        .executeTakeFirst()
    : undefined;
}
