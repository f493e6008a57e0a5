import type { Block, BlockBody } from '@molaro/core/api/calendar';
import { intervalOf } from '@molaro/core/intervals';
import { sql } from 'kysely';
import {
  fetchAppointments,
  selectAppointments,
} from '../appointments/appointmentView';
import { isActive } from '../appointments/conditions';
import { makeChange } from '../change';
import type { Context } from '../context';
import { withdrawOffersDuring } from '../offers/closeOffers';
import { offerFreedTime } from '../offers/openings';
import { notFound, Refusal } from '../Refusal';
import { during } from './busyTimes';
import { lockCalendar } from './lockCalendar';

export const blockJson = sql<Block>`json_build_object(
  'id', id, 'dentistId', dentist_id, 'startAt', iso(start_at), 'endAt', iso(end_at), 'note', note
)`.as('block');

export function blockTime(
  context: Context,
  dentistId: string,
  body: BlockBody,
): Promise<Block> {
  return makeChange(context, async change => {
    const calendar = await lockCalendar(change, dentistId);
    const time = intervalOf(body);
    const dentist = { id: dentistId, role: 'dentist' } as const;

    const inTheWay = await fetchAppointments(
      selectAppointments(change.database, dentist, change.now)
        .where(isActive)
        .where(during(time))
        .orderBy('startAt'),
    );
    if (inTheWay.length > 0) {
      const appointments = inTheWay.map(({ id, startAt, endAt, patient }) => ({
        id,
        startAt,
        endAt,
        patientName: patient.fullName,
      }));
      throw new Refusal('slot_taken', { appointments });
    }

    const { block } = await change.database
      .insertInto('blocks')
      .values({
        dentistId,
        startAt: new Date(time.start),
        endAt: new Date(time.end),
        note: body.note,
      })
      .returning(blockJson)
      .executeTakeFirstOrThrow();
    await withdrawOffersDuring(calendar, time);
    change.announce([dentistId], 'calendar:changed', { dentistId });
    return block;
  });
}

export function removeBlock(
  context: Context,
  dentistId: string,
  id: string,
): Promise<void> {
  return makeChange(context, async change => {
    const calendar = await lockCalendar(change, dentistId);
    const block = await change.database
      .deleteFrom('blocks')
      .where('id', '=', id)
      .where('dentistId', '=', dentistId)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    await offerFreedTime(calendar, [intervalOf(block)]);
    change.announce([dentistId], 'calendar:changed', { dentistId });
  });
}
