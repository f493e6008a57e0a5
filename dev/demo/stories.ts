import type {
  AppointmentEditBody,
  NewAppointmentBody,
} from '@molaro/core/api/appointments';
import {
  clinicDateOf,
  DEFAULT_TIMEZONE,
  instantOf,
} from '@molaro/core/clinicTime';
import { intervalOf } from '@molaro/core/intervals';
import {
  addMilliseconds,
  DAY,
  HOUR,
  MINUTE,
  toIsoString,
} from '@molaro/core/time';
import type { Party } from '@molaro/server/accounts/caller';
import { createAppointment } from '@molaro/server/appointments/createAppointment';
import { editAppointment } from '@molaro/server/appointments/editAppointment';
import { blockTime } from '@molaro/server/calendar/blocks';
import { lockCalendar } from '@molaro/server/calendar/lockCalendar';
import { makeChange } from '@molaro/server/change';
import { openConversation } from '@molaro/server/chat/conversations';
import { markConversationRead } from '@molaro/server/chat/markRead';
import { sendMessage } from '@molaro/server/chat/sendMessage';
import type { Context } from '@molaro/server/context';
import { addFamilyMember } from '@molaro/server/family/familyMembers';
import { makeOffer } from '@molaro/server/offers/makeOffer';
import { sendRecalls } from '@molaro/server/recall/sendRecalls';
import { addVisitType } from '@molaro/server/visitTypes/visitTypes';
import { randomUUID } from 'node:crypto';
import { pick } from './names';
import type { DemoPeople } from './people';
import { addWorkdays } from './workdays';

/** One example of each feature, played through the server's own functions at the time it happened. */
export async function playStories(
  context: Context,
  { dentist, patient, regulars }: DemoPeople,
): Promise<void> {
  const now = context.clock.now();
  const asOf = (instant: Date | string): Context => ({
    ...context,
    clock: { now: () => new Date(instant) },
  });
  const ago = (milliseconds: number) =>
    asOf(addMilliseconds(now, -milliseconds));

  const today = clinicDateOf(now, DEFAULT_TIMEZONE);
  const workday = (offset: number, time: string) =>
    toIsoString(instantOf(addWorkdays(today, offset), time, DEFAULT_TIMEZONE));

  const request = (then: Context, who: Party, body: NewAppointmentBody) =>
    createAppointment(then, who, { dentistId: dentist.id, ...body });

  async function answered(
    then: Context,
    who: Party,
    body: NewAppointmentBody,
    answer: AppointmentEditBody = { status: 'confirmed' },
  ) {
    return editAppointment(
      then,
      dentist,
      (await request(then, who, body)).id,
      answer,
    );
  }

  async function completed(body: NewAppointmentBody, dentistNote: string) {
    const { id, endAt } = await answered(
      asOf(addMilliseconds(body.startAt, -DAY)),
      patient,
      body,
    );
    await editAppointment(asOf(endAt), dentist, id, {
      status: 'completed',
      dentistNote,
    });
  }

  async function chat(who: Party, lines: [Party, string][]) {
    const { id: conversationId } = await openConversation(context, who, {
      dentistId: dentist.id,
    });
    for (const [turn, [sender, body]] of lines.entries()) {
      const then = ago((lines.length - turn) * 9 * MINUTE);
      await markConversationRead(then, sender, { conversationId });
      await sendMessage(then, sender, {
        id: randomUUID(),
        conversationId,
        body,
      });
    }
  }

  const checkUp = await addVisitType(context, dentist.id, {
    name: 'Check-up',
    minutes: 30,
    price: 150,
  });
  const scaling = await addVisitType(context, dentist.id, {
    name: 'Scaling and polish',
    minutes: 60,
    price: 300,
  });
  await addVisitType(context, dentist.id, { name: 'Root canal', minutes: 90 });
  const daughter = await addFamilyMember(context, patient.id, {
    fullName: 'Ilinca Toma',
    birthYear: 2018,
  });
  const father = await addFamilyMember(context, patient.id, {
    fullName: 'Vasile Toma',
    birthYear: 1954,
  });

  await completed(
    {
      startAt: workday(-150, '11:00'),
      familyMemberId: father.id,
      visitTypeId: checkUp.id,
    },
    'Denture fits well.',
  );
  await completed(
    { startAt: workday(-40, '11:00'), visitTypeId: scaling.id },
    'Small cavity on 37: keep an eye on it.',
  );
  await answered(
    asOf(workday(-12, '10:00')),
    patient,
    { startAt: workday(-10, '16:00') },
    {
      status: 'declined',
      cancelReason: 'I am at a course that afternoon. Any other day works.',
    },
  );
  await sendRecalls(asOf(workday(-2, '10:00')));

  await answered(ago(2 * DAY), patient, {
    startAt: workday(3, '16:00'),
    familyMemberId: daughter.id,
    visitTypeId: checkUp.id,
  });
  await request(ago(2 * HOUR), patient, {
    startAt: workday(1, '11:00'),
    reason: 'Pain on the lower left when I drink something cold.',
  });
  await request(ago(HOUR), pick(regulars, 0), {
    startAt: workday(2, '16:00'),
    reason: 'Yearly check-up',
  });

  const toMove = await answered(ago(3 * DAY), pick(regulars, 1), {
    startAt: workday(2, '11:00'),
    visitTypeId: scaling.id,
  });
  await request(ago(HOUR / 2), pick(regulars, 1), {
    startAt: workday(5, '11:00'),
    replacesId: toMove.id,
  });

  await blockTime(context, dentist.id, {
    startAt: workday(1, '12:00'),
    endAt: workday(1, '13:00'),
    note: 'Supplier visit',
  });

  const waiting = await answered(ago(DAY), patient, {
    startAt: workday(12, '11:00'),
    visitTypeId: scaling.id,
  });
  await editAppointment(ago(DAY), patient, waiting.id, { wantsEarlier: true });
  // Made directly, so that the demo has an offer at night too.
  await makeChange(context, async change =>
    makeOffer(
      await lockCalendar(change, dentist.id),
      await change.database
        .selectFrom('appointments')
        .selectAll()
        .where('id', '=', waiting.id)
        .executeTakeFirstOrThrow(),
      intervalOf({ startAt: workday(4, '11:00'), endAt: workday(4, '12:00') }),
    ),
  );

  await chat(patient, [
    [patient, 'Good morning. Should I bring my last X-ray?'],
    [dentist, 'Yes please, and come five minutes early.'],
    [patient, 'Thank you, I will. Is there parking near the clinic?'],
    [dentist, 'There are three places in our yard, behind the green gate.'],
  ]);
  await chat(pick(regulars, 2), [
    [
      pick(regulars, 2),
      'The new filling feels a little high when I bite. Is that normal?',
    ],
  ]);
}
