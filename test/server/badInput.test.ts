import fc from 'fast-check';
import { expect } from 'vitest';
import {
  callRoute,
  eventTable,
  routeTable,
  validInput,
} from '../support/routeTable';
import { buildScene } from '../support/scene';
import { test } from '../support/serverTest';
import { connectSocket } from '../support/sockets';
import { wholeDatabase } from '../support/wholeDatabase';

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
  'PUT /me body.id',
  'PUT /me body.email',
  'PUT /me body.hasPassword',
  'PUT /me body.createdAt',
  'PUT /me body.dentist.timezone',
];

function fieldsOf(value, path = []) {
  if (typeof value !== 'object' || value === null) {
    return value === undefined ? [] : [path];
  }
  // A list's items share one rule, so the first stands for all.
  if (Array.isArray(value)) {
    return fieldsOf(value[0], [...path, 0]);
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

/** A public route never reads the token, so one caller is enough for it. */
function callersOf(route, { visitor, patient, dentist }) {
  const [asVisitor, , , asPatient, asDentist] = routeTable[route].access;
  if (asVisitor === asPatient) {
    return [visitor];
  }
  return [asPatient !== 403 && patient, asDentist !== 403 && dentist].filter(
    Boolean,
  );
}

function fieldsOfCall(route, scene, caller) {
  const input = validInput(route, scene, caller);
  const { otherFields = [] } = routeTable[route];
  return [...fieldsOf(input), ...otherFields.map(name => ['body', name])]
    .map(field => ({
      name: `${route} ${field.join('.')}`,
      isJson: field[0] === 'body',
      send: value => callRoute(route, caller, withField(input, field, value)),
    }))
    .filter(({ name }) => !READ_ONLY.includes(name));
}

/** One entry for each field of each route, for each role that may call it. */
function everyField(scene) {
  return Object.keys(routeTable).flatMap(route =>
    callersOf(route, scene.people).flatMap(caller =>
      fieldsOfCall(route, scene, caller),
    ),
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
