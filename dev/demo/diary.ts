import {
  addDays,
  clinicDateOf,
  consecutiveDates,
  DEFAULT_TIMEZONE,
  instantOf,
} from '@molaro/core/clinicTime';
import { addMilliseconds, DAY, MINUTE } from '@molaro/core/time';
import type { AppointmentStatus } from '@molaro/core/vocabulary';
import { lockAccount } from '@molaro/server/accounts/users';
import type { Context } from '@molaro/server/context';
import {
  addRecords,
  findOrAddWalkIn,
  recordOutcome,
} from '@molaro/server/patients/records';
import { dentistNotes, pick, visitReasons } from './names';
import type { DemoPeople } from './people';
import { isWorkday } from './workdays';

const DAYS_BACK = 150;
const DAYS_AHEAD = 24;

// Starts and lengths. 11:00 to 13:00 and 16:00 to 17:00 stay free for the stories.
const dayPlans = [
  [
    ['09:00', 30],
    ['09:30', 60],
    ['14:00', 90],
  ],
  [
    ['10:00', 30],
    ['14:30', 60],
    ['17:00', 30],
  ],
  [
    ['09:00', 60],
    ['15:00', 30],
  ],
  [
    ['09:30', 30],
    ['10:00', 60],
    ['14:00', 30],
    ['15:00', 60],
  ],
] as const;

function statusOf(endAt: Date, now: Date, turn: number): AppointmentStatus {
  if (turn % 11 === 0) {
    return 'cancelled';
  }
  if (endAt > addMilliseconds(now, -DAY / 2)) {
    return 'confirmed';
  }
  return turn % 17 === 0 ? 'no_show' : 'completed';
}

/** Months of the demo dentist's appointments, written straight to the table because that is quick. */
export async function fillDiary(
  { database, clock }: Context,
  { dentist, regulars }: DemoPeople,
): Promise<void> {
  const now = clock.now();
  const records = [
    await findOrAddWalkIn(database, dentist.id, 'Vlad Oprea', '+40700000300'),
    await findOrAddWalkIn(database, dentist.id, 'Maria Lupu', '+40700000301'),
    await findOrAddWalkIn(database, dentist.id, 'Gheorghe Sabău', null),
  ];
  for (const { id } of regulars) {
    await addRecords(database, dentist.id, await lockAccount(database, id));
    records.push({ id, accountId: id });
  }

  const firstDate = addDays(clinicDateOf(now, DEFAULT_TIMEZONE), -DAYS_BACK);
  const rows = consecutiveDates(firstDate, DAYS_BACK + DAYS_AHEAD)
    .filter(isWorkday)
    .flatMap((date, day) =>
      pick(dayPlans, day).map(([time, minutes]) => ({ date, time, minutes })),
    )
    .map(({ date, time, minutes }, turn) => {
      const startAt = new Date(instantOf(date, time, DEFAULT_TIMEZONE));
      const endAt = addMilliseconds(startAt, minutes * MINUTE);
      const status = statusOf(endAt, now, turn);
      const record = pick(records, turn * 7 + Math.floor(turn / 40));
      const bookedAt = addMilliseconds(startAt, -DAYS_AHEAD * DAY);
      return {
        dentistId: dentist.id,
        recordId: record.id,
        patientId: record.accountId,
        startAt,
        endAt,
        status,
        reason: pick(visitReasons, turn),
        dentistNote: status === 'completed' ? pick(dentistNotes, turn) : null,
        cancelledBy: status === 'cancelled' ? ('patient' as const) : null,
        scheduledAt: bookedAt,
        createdAt: bookedAt,
        updatedAt: bookedAt,
      };
    });

  const appointments = await database
    .insertInto('appointments')
    .values(rows)
    .returningAll()
    .execute();
  for (const appointment of appointments) {
    if (
      appointment.status === 'completed' ||
      appointment.status === 'no_show'
    ) {
      await recordOutcome(database, appointment);
    }
  }
}
