import { startConversation, write } from '../support/chatting';
import { signUpDentist, signUpPatient } from '../support/people';
import { requestVisit } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

let patient, dentist, conversation;

const toasts = page => page.getByRole('alert');

test.beforeEach(async ({ world }) => {
  [patient, dentist] = await Promise.all([
    signUpPatient(world, { fullName: 'Andrei <b>Toma</b>' }),
    signUpDentist(world),
  ]);
  conversation = await startConversation(patient, dentist);
  await write(world, patient, conversation, 'One', 'Two');
});

test('a burst of messages is one entry, in plain text, which opens its thread', async ({
  page,
  signIn,
}) => {
  await signIn(dentist, 'notifications');
  const entry = page.getByRole('link', {
    name: 'Unread New message Andrei <b>Toma</b> wrote to you',
  });
  await expect(entry).toHaveCount(1);
  await expectAccessible(page);

  await entry.click();

  await expect(page.getByRole('log')).toContainText('Two');
});

test('a request opens its appointment and turns read', async ({
  page,
  signIn,
}) => {
  const request = await requestVisit(patient, dentist, '2027-02-01 10:00');
  await signIn(dentist, 'notifications');
  await expect(page).toHaveTitle(/^\(2\) /);

  await page.getByRole('link', { name: 'New request' }).click();

  await expect(page).toHaveURL(
    new RegExp(`calendar.*appointment=${request.id}`),
  );
  await expect(page).toHaveTitle(/^\(1\) /);
});

test('marking all as read clears the count in another tab too', async ({
  page,
  context,
  signIn,
}) => {
  await signIn(dentist, 'notifications');
  const otherTab = await context.newPage();
  await otherTab.goto('notifications');
  await expect(otherTab).toHaveTitle('(1) Notifications · Molaro');

  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(otherTab).toHaveTitle('Notifications · Molaro');
  await expect(page.getByRole('link', { name: 'Unread' })).toHaveCount(0);
});

test.describe('while a thread is open', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn(dentist, `messages/${conversation.id}`);
    // The thread turns read over the socket, which toasts need too.
    await expect(page.getByRole('link', { name: '</b>, Two' })).toBeVisible();
  });

  test('a new request shows a toast that opens it', async ({ page }) => {
    const request = await requestVisit(patient, dentist, '2027-02-01 10:00');
    // A toast stays for as long as the pointer is on it.
    await toasts(page).hover();
    await expect(toasts(page)).toContainText(
      'Andrei <b>Toma</b> asks for 01.02.2027 10:00',
    );
    await expectAccessible(page);

    await toasts(page).getByRole('link', { name: 'Open' }).click();

    await expect(page).toHaveURL(new RegExp(`appointment=${request.id}`));
  });

  test('its messages show no toast', async ({ page, world }) => {
    await write(world, patient, conversation, 'Three');
    await requestVisit(patient, dentist, '2027-02-01 10:00');

    await expect(toasts(page)).toHaveText([/New request/]);
  });
});
