import { messageQueued } from '@molaro/client/chat/outboxSlice';
import { signedIn } from '@molaro/client/state/sessionSlice';
import { createStore } from './store';
import { selectIsStorageFailing } from './storageSlice';

const message = {
  id: 'first',
  conversationId: 'thread',
  senderId: 'andrei',
  body: 'Hello',
  refusal: null,
};
const fail = () => Promise.reject(new Error('The disk failed'));

let storage;

beforeEach(() => {
  const entries = new Map();
  storage = {
    getItem: async key => entries.get(key),
    setItem: async (key, value) => entries.set(key, value),
  };
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

/** Starts the store, dispatches the actions, and gives the state once it is saved. */
async function run(deviceStorage, ...actions) {
  const { store, persistor } = createStore(deviceStorage);
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  actions.forEach(action => store.dispatch(action));
  await persistor.flush();
  return store.getState();
}

test('the user outlives a restart, but the keychain decides whether they are signed in', async () => {
  await run(storage, signedIn({ id: 'andrei' }));

  const { session } = await run(storage);

  expect(session).toMatchObject({ user: { id: 'andrei' }, token: 'unknown' });
});

test('waiting messages outlive a start on which they could not be read', async () => {
  await run(storage, messageQueued(message));
  await run({ ...storage, getItem: fail });

  const { outbox } = await run(storage);

  expect(outbox.entries).toMatchObject([{ body: 'Hello' }]);
});

test('a failed write is made known', async () => {
  const state = await run(
    { ...storage, setItem: fail },
    messageQueued(message),
  );

  expect(selectIsStorageFailing(state)).toBe(true);
});
