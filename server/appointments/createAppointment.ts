import type {
  Appointment,
  NewAppointmentBody,
} from '@molaro/core/api/appointments';
import type { Party } from '../accounts/caller';
import { lockAccount } from '../accounts/users';
import { makeChange } from '../change';
import type { Context } from '../context';
import { loadAppointment, selectAppointments } from './appointmentView';
import { bookAsDentist } from './bookAsDentist';
import { requestAsPatient } from './requestAsPatient';

/** A repeat with the same key gets the first appointment back. */
export async function createAppointment(
  context: Context,
  creator: Party,
  body: NewAppointmentBody,
  key?: string,
): Promise<Appointment> {
  const idempotencyKey = key && `${creator.id} ${key}`;
  const create = creator.role === 'patient' ? requestAsPatient : bookAsDentist;
  try {
    return await makeChange(context, async change => {
      // One user's attempts take turns, which holds the limit on pending requests.
      const account = await lockAccount(change.database, creator.id);
      const { id } = await create(change, account, body, idempotencyKey);
      return loadAppointment(change, creator, id);
    });
  } catch (error) {
    // A repeat always fails: if no rule refuses it, the unique index on the key does.
    const first =
      idempotencyKey && (await findByKey(context, creator, idempotencyKey));
    if (first) {
      return first;
    }
    throw error;
  }
}

async function findByKey(
  { database, clock }: Context,
  creator: Party,
  idempotencyKey: string,
) {
  const row = await selectAppointments(database, creator, clock.now())
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return row?.appointment;
}
