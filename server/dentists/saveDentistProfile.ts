import type { DentistProfileBody } from '@molaro/core/api/accounts';
import { foldText } from '@molaro/core/text';
import { lockCalendar } from '../calendar/lockCalendar';
import type { Change } from '../change';
import { reviewOffersForHours } from '../offers/changedHours';
import { locateClinic } from './locateClinic';
import { searchTextOf } from './searchText';
import { replaceWorkingHours, workingHoursOfProfile } from './workingHours';

/** New hours or a new slot length never touch the appointments that exist. */
export async function saveDentistProfile(
  change: Change,
  userId: string,
  body: DentistProfileBody,
): Promise<void> {
  const { database } = change;
  const before = await database
    .selectFrom('dentistProfiles')
    .select([
      'address',
      'placeId',
      'lat',
      'lon',
      'timezone',
      'slotMinutes',
      'offersEarlierTimes',
      workingHoursOfProfile,
    ])
    .where('userId', '=', userId)
    .executeTakeFirst();

  const { workingHours, ...fields } = body;
  const location = locateClinic(body, before);
  const profile = {
    ...fields,
    ...location,
    searchText: searchTextOf(body, location.placeId),
    sortName: foldText(body.displayName),
  };
  await database
    .insertInto('dentistProfiles')
    .values({ userId, ...profile })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(profile))
    .execute();
  await replaceWorkingHours(database, userId, workingHours);

  if (before?.offersEarlierTimes) {
    await reviewOffersForHours(await lockCalendar(change, userId), before, {
      ...profile,
      workingHours,
    });
  }
}
