import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { write } from '../../support/chatting';
import { ok } from '../../support/http';
import { signUpDentist } from '../../support/people';
import { startApp, world } from '../support/app';
import {
  arrangeChat,
  openThread,
  send,
  startInThread,
} from '../support/chatSteps';
import { press, see, type } from '../support/user';

let dentist, patient, conversation;

beforeEach(async () => {
  ({ dentist, patient, conversation } = await arrangeChat());
});

const messageList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);

describe('a thread', () => {
  test('starts from a dentist’s page', async () => {
    const other = await signUpDentist(world, {
      displayName: 'Dr. Radu Stănescu',
    });
    await startApp({ as: patient });
    await press(/^Dr. Radu Stănescu/);
    await press('Message');

    await send('Do you treat children?');

    await waitFor(async () =>
      expect((await ok(other.get('/conversations'))).items).toMatchObject([
        { lastMessage: { body: 'Do you treat children?' } },
      ]),
    );
  });

  test('loads earlier messages when scrolled to its top', async () => {
    await write(
      world,
      dentist,
      conversation,
      ...Array.from({ length: 51 }, (_, index) => `Reply ${index + 1}`),
    );
    await startInThread(patient);
    await see('Reply 51');
    expect(messageList().props.data).toHaveLength(50);

    await waitFor(() => {
      messageList().props.onEndReached();
      expect(messageList().props.data.at(-1).body).toBe('Reply 1');
    });
  });

  test('keeps typed text when it is left', async () => {
    await startInThread(patient);
    await type('Write a message', 'Half a thou');

    await press('Back');
    await openThread();

    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue(
      'Half a thou',
    );
  });

  test('does not render its list again while the user types', async () => {
    await write(world, patient, conversation, 'Hello');
    await startInThread(patient);
    await see('Hello');
    const propsBefore = messageList().props;

    fireEvent.changeText(screen.getByLabelText('Write a message'), 'Typing');

    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(
      'Typing',
    );
    expect(messageList().props).toBe(propsBefore);
  });

  test('of a deleted patient shows the dentist their messages, from "Deleted user", read-only', async () => {
    await write(world, patient, conversation, 'One', 'Two', 'Three');
    await ok(patient.delete('/me'));
    await startApp({ as: dentist });

    await openThread(/^Deleted user/);

    expect(await screen.findAllByLabelText(/^Deleted user: /)).toHaveLength(3);
    await see(/deleted their account/);
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });
});
