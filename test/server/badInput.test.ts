import fc from 'fast-check';
import {
  buildScene,
  callRoute,
  eventTable,
  routeTable,
  validInput,
} from '../support/routeTable';
import { wholeDatabase } from '../support/wholeDatabase';
import { expect } from 'vitest';
import { test } from '../support/serverTest';
import { connectSocket, openChat } from '../support/sockets';

const SEED = 2027;

/** Wrong in any field. */
const malformedValue = fc.oneof(
  fc.string().map(text => `${text}\0`),
  fc.constantFrom('9'.repeat(2500), '\0'),
);

/** Wrong in any field of a JSON body; a query string can't carry these. */
const malformedJson = fc.oneof(
  malformedValue,
  fc.constantFrom(
    'a\ud800',
    '\udc00a',
    [[]],
    { $ne: null },
    1e308,
    -1e308,
    2 ** 53,
  ),
);

const cursorOf = key => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Wrong in most fields, and a fine name or note in others. */
const oddValues = [
  '',
  null,
  true,
  -1,
  0,
  1.5,
  2 ** 31,
  'NaN',
  'constructor',
  NIL_ID,
  '2027-02-30',
  '0000-01-01',
  '2099-12-31',
  '2027-02-30T10:00:00Z',
  '2027-02-01T25:00:00Z',
  '2099-12-31T23:59:59Z',
  '2000-01-01T00:00:00+23:59',
  '+275760-09-13T00:00:00Z',
  cursorOf(2 ** 40),
  cursorOf('9'.repeat(30)),
  cursorOf(['0000-01-01T00:00:00Z', NIL_ID]),
  cursorOf(['\0', NIL_ID]),
  cursorOf([true, '\0', NIL_ID]),
];

/** What PUT /me is sent back but doesn't read. */
const READ_ONLY = [
  'body.id',
  'body.email',
  'body.hasPassword',
  'body.createdAt',
  'body.dentist.timezone',
];

function fieldsOf(value, path = []) {
  if (typeof value !== 'object' || value === null) {
    return value === undefined ? [] : [path];
  }
  return Object.entries(value).flatMap(([key, inner]) =>
    fieldsOf(inner, [...path, key]),
  );
}

function withField(input, [key, ...deeper], value) {
  return Object.assign(structuredClone(input), {
    [key]: deeper.length > 0 ? withField(input[key], deeper, value) : value,
  });
}

/** One entry for each field of each route, as the patient and as the dentist. */
function everyField(scene) {
  return Object.entries(routeTable).flatMap(
    ([route, { access, otherFields = [] }]) =>
      [scene.people.patient, scene.people.dentist]
        .filter((_, index) => access[3 + index] !== 403)
        .flatMap(caller => {
          const input = validInput(route, scene, caller);
          return [
            ...fieldsOf(input),
            ...otherFields.map(name => ['body', name]),
          ]
            .filter(
              field =>
                route !== 'PUT /me' || !READ_ONLY.includes(field.join('.')),
            )
            .map(field => ({
              name: `${route} ${field.join('.')}`,
              isJson: field[0] === 'body',
              send: value =>
                callRoute(route, caller, withField(input, field, value)),
            }));
        }),
  );
}

test('a malformed value in any field of any route gets a 400 and stores nothing', async ({
  world,
}) => {
  const scene = await buildScene(world);
  const before = await wholeDatabase(world);

  for (const { name, isJson, send } of everyField(scene)) {
    await fc.assert(
      fc.asyncProperty(isJson ? malformedJson : malformedValue, async value => {
        expect((await send(value)).status, name).toBe(400);
      }),
      { seed: SEED + name.length, numRuns: 6 },
    );
  }

  expect(await wholeDatabase(world)).toBe(before);
});

test('impossible dates, ids, numbers and cursors never cause a 500', async ({
  world,
}) => {
  const failures = [];
  for (const { name, send } of everyField(await buildScene(world))) {
    // Most of these are valid passwords, and each would cost a hash.
    const values = name.includes('assword') ? oddValues.slice(0, 7) : oddValues;
    const replies = await Promise.all(values.map(send));
    failures.push(
      ...values
        .filter((_, index) => replies[index].status >= 500)
        .map(value => `${name} = ${value}`),
    );
  }
  expect(failures).toEqual([]);
});

test.for(Object.keys(eventTable))(
  'a malformed %s is refused and stores nothing',
  async (event, { world }) => {
    const scene = await buildScene(world);
    const { socket } = await connectSocket(world, scene.people.patient);
    const valid = eventTable[event](scene);
    const oneFieldWrong = fc
      .tuple(fc.constantFrom(...fieldsOf(valid)), malformedJson)
      .map(([field, value]) => withField(valid, field, value));
    const before = await wholeDatabase(world);

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(oneFieldWrong, fc.jsonValue()),
        async payload => {
          socket.emit(event, payload);
          expect((await socket.emitWithAck(event, payload)).error.code).toBe(
            'malformed',
          );
        },
      ),
      { seed: SEED },
    );

    expect(await wholeDatabase(world)).toBe(before);
  },
);

test('a 400 names the field in its message', async ({ patient, dentist }) => {
  const { body } = await patient.post('/appointments', {
    dentistId: dentist.id,
    startAt: '01.02.2027 10:00',
  });
  expect(body.message).toMatch(/^startAt must be an instant such as/);
});

test('broken JSON is a 400', async ({ world }) => {
  const response = await fetch(`${world.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });
  expect([response.status, (await response.json()).code]).toEqual([
    400,
    'malformed',
  ]);
});

test('a body over 64 kB is a 413', async ({ patient }) => {
  expect(
    (await patient.put('/me', { fullName: 'a'.repeat(66_000) })).status,
  ).toBe(413);
});

test('a socket frame over 64 kB closes the socket', async ({
  world,
  patient,
}) => {
  const { socket, next } = await connectSocket(world, patient);
  socket.emit('message:send', { body: 'a'.repeat(66_000) });
  expect(await next('disconnect')).toBe('transport close');
});

test('one account’s used-up rate does not limit another on the same network', async ({
  world,
  patient,
  dentist,
}) => {
  const { id } = await openChat(world, patient, dentist);
  const report = person =>
    person.post(`/conversations/${id}/report`, { reason: 'spam' });
  await Promise.all(Array.from({ length: 20 }, () => report(patient)));
  expect([
    (await report(patient)).status,
    (await report(dentist)).status,
  ]).toEqual([429, 204]);
});
