import { ok } from '../support/http';
import {
  registerDevice,
  signUpDentist,
  signUpPatient,
  visitorOf,
} from '../support/people';
import { at } from '../support/times';
import {
  confirmedVisit,
  freeStarts,
  reload,
  requestVisit,
  setStatus,
} from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { entry } from './support/calendar';
import { dialogButton, focusedDialog } from './support/dialogs';
import { expect, test } from './support/fixtures';

let dentist;
let patient;

test.beforeEach(async ({ world }) => {
  dentist = await signUpDentist(world);
  patient = await signUpPatient(world);
});

const requests = page => page.getByRole('region', { name: 'Requests' });

test.describe('acceptance checks', () => {
  test('Request reaches dentist', async ({ page, world, signIn }) => {
    const token = await registerDevice(dentist);
    await signIn(dentist, 'calendar');
    await expect(requests(page)).toContainText('No requests waiting');

    const request = await requestVisit(patient, dentist, '2027-01-26 10:00');
    await world.deliverNotices();

    expect(request.status).toBe('requested');
    await expect(requests(page)).toContainText('Andrei Toma');
    await expect(entry(page, 'Andrei Toma')).toContainText('10:00 · Requested');
    expect(await world.pushes()).toMatchObject([{ token }]);
    expect(
      await freeStarts(visitorOf(world), dentist, '2027-01-26'),
    ).not.toContain(request.startAt);
  });

  test('Accept notifies patient', async ({ page, world, signIn }) => {
    const token = await registerDevice(patient);
    const request = await requestVisit(patient, dentist, '2027-01-26 10:00');
    await signIn(dentist, 'calendar');

    await requests(page).getByRole('button', { name: 'Accept' }).click();
    await expect(entry(page, 'Andrei Toma')).toContainText('Confirmed');
    await world.deliverNotices();

    expect((await reload(patient, request)).status).toBe('confirmed');
    expect(await world.pushes()).toMatchObject([{ token }]);
    expect(await world.texts()).toMatchObject([{ phone: '+40721234567' }]);
    expect(
      await world.sql(
        "select channel, status from notification_logs where user_id = $1 and channel in ('push', 'sms') order by channel",
        [patient.id],
      ),
    ).toEqual([
      { channel: 'push', status: 'sent' },
      { channel: 'sms', status: 'sent' },
    ]);
  });
});

test('the note of a decline reaches the patient', async ({ page, signIn }) => {
  const request = await requestVisit(patient, dentist, '2027-01-26 10:00');
  await signIn(dentist, 'calendar');

  await requests(page).getByRole('button', { name: 'Decline' }).click();
  await focusedDialog(page)
    .getByLabel('Note for the patient')
    .fill('I am at a course');
  await expectAccessible(page);
  await dialogButton(page, 'Yes, decline').click();

  await expect(requests(page)).toContainText('No requests waiting');
  expect(await reload(patient, request)).toMatchObject({
    status: 'declined',
    cancelReason: 'I am at a course',
  });
});

test('a request shows the patient’s past visits and no-shows', async ({
  page,
  signIn,
  setTime,
}) => {
  const kept = await confirmedVisit(patient, dentist, '2027-01-25 09:00');
  const missed = await confirmedVisit(patient, dentist, '2027-01-25 10:00');
  await setTime(at('2027-01-25 12:00'));
  await setStatus(dentist, kept, 'completed');
  await setStatus(dentist, missed, 'no_show');
  await requestVisit(patient, dentist, '2027-01-26 10:00');

  await signIn(dentist, 'calendar');

  await expect(requests(page)).toContainText('1 visit · 1 no-show');
  await expectAccessible(page);
});

test('a request for a family member says who booked it', async ({
  page,
  signIn,
}) => {
  const child = await ok(
    patient.post('/family-members', { fullName: 'Ilinca Toma' }),
  );
  await requestVisit(patient, dentist, '2027-01-26 10:00', {
    familyMemberId: child.id,
  });

  await signIn(dentist, 'calendar');

  await expect(requests(page)).toContainText(
    /Ilinca Toma.*Booked by Andrei Toma/,
  );
});

test('a request to move shows the time that it would replace', async ({
  page,
  signIn,
}) => {
  const visit = await confirmedVisit(patient, dentist, '2027-01-27 09:00');
  await requestVisit(patient, dentist, '2027-01-28 10:00', {
    replacesId: visit.id,
  });

  await signIn(dentist, 'calendar');

  await expect(requests(page)).toContainText(/Instead of\s*Wed, 27 Jan, 09:00/);
});

test('offline, the calendar stays readable and nothing can be changed', async ({
  page,
  signIn,
  network,
}) => {
  await requestVisit(patient, dentist, '2027-01-26 10:00');
  await signIn(dentist, 'calendar');
  await expect(requests(page)).toContainText('Andrei Toma');
  await expect(entry(page, 'Andrei Toma')).toBeVisible();

  network.cut();
  await entry(page, 'Andrei Toma').click();

  await expect(page.getByRole('dialog')).toContainText('10:00 – 10:30');
  for (const name of [
    'Accept',
    'Decline',
    'Change time',
    'New appointment',
    'Block time',
  ]) {
    await expect(page.getByRole('button', { name }).last()).toBeDisabled();
  }
});
