import { signUpDentist } from '../support/people';
import { at } from '../support/times';
import { walkInVisit } from '../support/visits';
import { entry } from './support/calendar';
import { dialogButton } from './support/dialogs';
import { expect, test } from './support/fixtures';

let dentist;

test.beforeEach(async ({ world }) => {
  dentist = await signUpDentist(world);
});

const toMark = page => page.getByRole('region', { name: 'To mark' });

test('a visit joins “To mark” as it ends, without a reload', async ({
  page,
  signIn,
  setTime,
}) => {
  await walkInVisit(dentist, '2027-01-25 09:00');
  await signIn(dentist, 'calendar');
  await expect(toMark(page)).toContainText('Nothing to mark');

  await setTime(at('2027-01-25 09:30'));
  await page.clock.fastForward('01:00');

  await expect(toMark(page)).toContainText('Vlad Oprea');
});

test('an ended visit is marked from “To mark”', async ({
  page,
  signIn,
  setTime,
}) => {
  await walkInVisit(dentist, '2027-01-25 09:00');
  await setTime(at('2027-01-25 09:30'));
  await signIn(dentist, 'calendar');

  await toMark(page).getByRole('button', { name: 'No-show' }).click();
  await dialogButton(page, 'Yes, no-show').click();

  await expect(entry(page, 'Vlad Oprea')).toContainText('No-show');
  await expect(toMark(page)).toContainText('Nothing to mark');
});
