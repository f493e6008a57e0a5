import {
  readAll,
  startConversation,
  storedMessages,
  unreadOf,
  write,
} from '../support/chatting';
import { ok } from '../support/http';
import { signUpDentist, signUpPatient } from '../support/people';
import { requestVisit } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

let patient, dentist, conversation;

const composer = page => page.getByLabel('Write a message');
const bubbles = page => page.getByRole('log').getByRole('article');

async function send(page, text) {
  await composer(page).fill(text);
  await composer(page).press('Enter');
}

async function chooseOption(page, name) {
  await page.getByLabel('Conversation options').click();
  await page.getByRole('menuitem', { name }).click();
}

function setVisibility(page, state) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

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

test('scrolling up loads earlier messages and keeps the reader’s place', async ({
  page,
  world,
  signIn,
}) => {
  conversation = await startConversation(patient, dentist);
  await write(
    world,
    patient,
    conversation,
    ...Array.from({ length: 70 }, (_, index) => `Question ${index + 1}`),
  );
  await signIn(dentist, `messages/${conversation.id}`);
  await expect(bubbles(page).last()).toBeInViewport();
  await expect(
    page.getByRole('link', { name: 'Andrei Toma, Question 70' }),
  ).toBeVisible();

  await page.getByText('Question 21').scrollIntoViewIfNeeded();

  await expect(bubbles(page)).toHaveCount(70);
  await expect(page.getByText('Question 21')).toBeInViewport();
});

test.describe('in an open thread', () => {
  test.beforeEach(async ({ page, world, signIn }) => {
    conversation = await startConversation(patient, dentist);
    await write(world, patient, conversation, 'Good morning');
    await signIn(dentist, `messages/${conversation.id}`);
    await expect(
      page.getByRole('link', { name: 'Andrei Toma, Good morning' }),
    ).toBeVisible();
  });

  test('a reply is marked sent, then read', async ({ page, world }) => {
    await send(page, 'Hello');
    await expect(page.getByRole('img', { name: 'sent' })).toBeVisible();

    await readAll(world, patient, conversation);

    await expect(page.getByRole('img', { name: 'read' })).toBeVisible();
    await expectAccessible(page);
  });

  test('Shift and Enter start a new line instead of sending', async ({
    page,
  }) => {
    await composer(page).fill('Hello');

    await composer(page).press('Shift+Enter');

    await expect(composer(page)).toHaveValue('Hello\n');
  });

  test('markup in a message stays text', async ({ page, world }) => {
    const markup =
      '<img src=x onerror=alert(1)> <b>bold</b> {{body}} $t(chat.send)';

    await write(world, patient, conversation, markup);
    await send(page, markup);

    await expect(bubbles(page).getByText(markup, { exact: true })).toHaveCount(
      2,
    );
    await expect(
      page.getByText(`You: ${markup}`, { exact: true }),
    ).toBeVisible();
  });

  test('a message written offline waits, then is delivered once', async ({
    page,
    network,
  }) => {
    network.cut();
    await send(page, 'Hello');
    await expect(bubbles(page).last()).toContainText('waiting');

    network.restore();

    await expect(page.getByRole('img', { name: 'sent' })).toBeVisible();
    expect(await storedMessages(patient, conversation)).toMatchObject([
      { body: 'Good morning' },
      { body: 'Hello' },
    ]);
  });

  test('a refused message shows "failed" and why', async ({
    page,
    network,
  }) => {
    network.cut();
    await send(page, 'Hello');
    await ok(patient.put(`/conversations/${conversation.id}/block`));

    network.restore();

    await expect(bubbles(page).last()).toContainText('failed');
    await expect(page.getByText('This conversation is blocked.')).toBeVisible();
    await expectAccessible(page);
  });

  test('typed text survives a reload', async ({ page }) => {
    await composer(page).fill('Half a thou');
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
      .toContain('Half a thou');

    await page.reload();

    await expect(composer(page)).toHaveValue('Half a thou');
  });

  test('a message stays unread until the hidden tab is shown again', async ({
    page,
    world,
  }) => {
    await setVisibility(page, 'hidden');
    await write(world, patient, conversation, 'Are you there?');
    await expect(page).toHaveTitle('(1) Messages · Molaro');
    expect(await unreadOf(dentist, conversation)).toBe(1);

    await setVisibility(page, 'visible');

    await expect(page).toHaveTitle('Messages · Molaro');
  });

  test('a patient who deletes their account turns into "Deleted user", read-only', async ({
    page,
  }) => {
    await ok(patient.delete('/me'));

    await expect(bubbles(page)).toHaveText([/Deleted user.*Good morning/]);
    await expect(
      page.getByText('This person deleted their account.'),
    ).toBeVisible();
    await expect(composer(page)).toBeHidden();
  });

  test('blocking closes the thread until it is unblocked', async ({ page }) => {
    await chooseOption(page, 'Block');
    await expectAccessible(page);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Block' })
      .click();
    await expect(
      page.getByText('You blocked this conversation.'),
    ).toBeVisible();
    await expect(composer(page)).toBeHidden();

    await page.getByRole('button', { name: 'Unblock' }).click();

    await expect(composer(page)).toBeVisible();
  });

  test('a report reaches support with its reason', async ({ page, world }) => {
    await chooseOption(page, 'Report');
    await page.getByLabel('Abuse or harassment').check();
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByText('Report sent.')).toBeVisible();
    expect((await world.emails()).at(-1)).toMatchObject({
      to: 'support@example.com',
      text: expect.stringContaining('Reason: abuse'),
    });
  });

  test('closing a dialog gives the focus back to the options button', async ({
    page,
  }) => {
    await chooseOption(page, 'Report');

    await page.getByRole('button', { name: 'Cancel' }).click();

    await expect(
      page.getByRole('button', { name: 'Conversation options' }),
    ).toBeFocused();
  });
});
