import { unreadOf, write } from '../support/chatting';
import { ok } from '../support/http';
import { expect, test } from './support/fixtures';
import { bubbles, composer, openThread, send } from './support/thread';

function setVisibility(page, state) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

test('scrolling up loads earlier messages and keeps the reader’s place', async ({
  page,
  world,
  signIn,
}) => {
  const questions = Array.from(
    { length: 70 },
    (_, index) => `Question ${index + 1}`,
  );
  await openThread({ page, world, signIn }, ...questions);
  await expect(bubbles(page).last()).toBeInViewport();

  await page.getByText('Question 21').scrollIntoViewIfNeeded();

  await expect(bubbles(page)).toHaveCount(70);
  await expect(page.getByText('Question 21')).toBeInViewport();
});

test.describe('in an open thread', () => {
  let patient, dentist, conversation;

  test.beforeEach(async ({ page, world, signIn }) => {
    ({ patient, dentist, conversation } = await openThread(
      { page, world, signIn },
      'Good morning',
    ));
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
});
