import { startConversation, write } from '../support/chatting';
import { ok } from '../support/http';
import { signUpDentist, signUpPatient } from '../support/people';
import { requestVisit } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { bubbles, composer } from './support/thread';

let patient, dentist;

test.beforeEach(async ({ world }) => {
  [patient, dentist] = await Promise.all([
    signUpPatient(world),
    signUpDentist(world),
  ]);
});

test('a first message appears live in the list, and opening it clears its counts', async ({
  page,
  world,
  signIn,
}) => {
  await signIn(dentist, 'messages');
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await write(
    world,
    patient,
    await startConversation(patient, dentist),
    'One',
    'Two',
  );
  await expect(
    page.getByRole('link', { name: 'Messages, 2 new' }),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Andrei Toma, 2 new' }).click();

  await expect(
    page.getByRole('link', { name: 'Andrei Toma, Two' }),
  ).toBeVisible();
  await expect(
    page.getByRole('link', { name: 'Messages', exact: true }),
  ).toBeVisible();
});

test('a dentist can write first to their patient', async ({ page, signIn }) => {
  await requestVisit(patient, dentist, '2027-02-01 10:00');
  await signIn(dentist, `messages?with=${patient.id}`);

  await composer(page).fill('Please bring your X-ray');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(bubbles(page).getByRole('img', { name: 'sent' })).toBeVisible();
  expect((await ok(patient.get('/conversations'))).items).toMatchObject([
    { unread: 1, lastMessage: { body: 'Please bring your X-ray' } },
  ]);
});
