import { fireEvent, screen } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { world } from '../support/app';
import { arrangeChat, startInThread } from '../support/chatSteps';
import { press, see } from '../support/user';

let dentist, patient, conversation;

beforeEach(async () => {
  ({ dentist, patient, conversation } = await arrangeChat());
});

test('blocking closes the thread', async () => {
  await startInThread(patient);
  await press('Conversation options');
  await press('Block');
  await see('Block Dr. Ioana Mureșan?');
  await press('Block');

  await see(/^You blocked this conversation/);
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('unblocking opens the thread again', async () => {
  await ok(patient.put(`/conversations/${conversation.id}/block`));
  await startInThread(patient);

  await press('Unblock');

  await screen.findByLabelText('Write a message');
});

test('a thread that the other party blocks says so at once', async () => {
  await startInThread(patient);

  await ok(dentist.put(`/conversations/${conversation.id}/block`));

  await see(/^Dr. Ioana Mureșan blocked this conversation/);
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('a report reaches support with its reason', async () => {
  await startInThread(patient);
  await press('Conversation options');
  await press('Report');
  fireEvent.press(
    await screen.findByRole('radio', { name: 'Spam or advertising' }),
  );
  await press('Send report');

  await see('Report sent. Thank you.');
  expect((await world.emails()).at(-1)).toMatchObject({
    to: 'support@example.com',
    text: expect.stringContaining('Reason: spam'),
  });
});
