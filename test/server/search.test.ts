import { describe, expect } from 'vitest';
import { atOnce } from '../support/atOnce';
import { ok } from '../support/http';
import { signUpDentist } from '../support/people';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import { requestVisit } from '../support/visits';

const KM_PER_DEGREE = 111.195;
const HERE = 'lat=46&lon=24';

const dentistAway = (world, kilometres, fields) =>
  signUpDentist(world, {
    displayName: `${kilometres} km`,
    lat: 46 + kilometres / KM_PER_DEGREE,
    lon: 24,
    ...fields,
  });

async function namesFound(visitor, query) {
  const { items } = await ok(visitor.get(`/dentists?${query}`));
  return items.map(item => item.displayName);
}

test.for([
  'zambet',
  'ZÂMBET',
  'muresan ioana',
  'horea, cluj napoca',
  'Mureşan',
])('%j finds the dentist', async (words, { visitor, dentist }) => {
  expect(await namesFound(visitor, `q=${words}`)).toEqual([
    dentist.user.fullName,
  ]);
});

test.for([
  ['strada horea nr. 12', 'Str. Horea 12, Cluj-Napoca'],
  ['targu mures', 'P-ța Trandafirilor 3, Tg. Mureș'],
  ['bucuresti', 'Bd. Iuliu Maniu 7, sector 6'],
  ['b-dul iuliu maniu, sectorul 6', 'Bd. Iuliu Maniu 7, sector 6'],
  ['p-ța trandafirilor tg mures', 'Piața Trandafirilor 3, Târgu Mureș'],
  ['bulevardul iuliu maniu', 'Bd. Iuliu Maniu 7, sector 6'],
])(
  '%j finds the clinic at %j',
  async ([words, address], { world, visitor }) => {
    const { id } = await signUpDentist(world, { address });
    expect(
      (await visitor.get(`/dentists?q=${words}`)).body.items,
    ).toMatchObject([{ id }]);
  },
);

test.for(['zambet timisoara', '%', '_', '\\'])(
  '%j does not find the dentist',
  async (words, { visitor, dentist }) => {
    expect(
      await namesFound(visitor, `q=${encodeURIComponent(words)}`),
    ).not.toContain(dentist.user.fullName);
  },
);

test('without a position, dentists are sorted by name, diacritics aside', async ({
  world,
  visitor,
}) => {
  for (const displayName of ['Toma', 'Ștefan', 'ana']) {
    await signUpDentist(world, { displayName });
  }
  expect(await namesFound(visitor, '')).toEqual(['ana', 'Ștefan', 'Toma']);
});

test('pages of namesakes neither repeat nor skip anyone', async ({
  world,
  visitor,
}) => {
  const dentists = await Promise.all([1, 2, 3].map(() => signUpDentist(world)));
  const first = await ok(visitor.get('/dentists?limit=2'));
  const second = await ok(
    visitor.get(`/dentists?limit=2&cursor=${first.nextCursor}`),
  );
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    dentists.map(({ id }) => id).sort(),
  );
});

test('with a position, the nearest comes first, with its distance', async ({
  world,
  visitor,
}) => {
  await dentistAway(world, 8);
  await dentistAway(world, 2.3);
  const { items } = await ok(visitor.get(`/dentists?${HERE}`));
  expect(items.map(item => item.distanceKm)).toEqual([2.3, 8]);
});

test('the 50 km limit applies before rounding', async ({ world, visitor }) => {
  await dentistAway(world, 49.98);
  await dentistAway(world, 50.02);
  expect(await namesFound(visitor, HERE)).toEqual(['49.98 km']);
});

test('only the nearest 50 are listed', async ({ world, visitor }) => {
  await atOnce(51, index => dentistAway(world, index / 2));
  const names = await namesFound(visitor, HERE);
  expect([names.length, names.at(-1)]).toEqual([50, '24.5 km']);
});

test('the text still applies with a position', async ({ world, visitor }) => {
  await dentistAway(world, 1);
  await dentistAway(world, 2, { clinicName: 'OrtoPlus' });
  expect(await namesFound(visitor, `${HERE}&q=orto`)).toEqual(['2 km']);
});

test('half a position is refused', async ({ visitor }) => {
  expect((await visitor.get('/dentists?lat=46')).body.fields).toEqual({
    lon: 'required',
  });
});

describe('the next free times', () => {
  async function nextStarts(visitor) {
    const { items } = await ok(visitor.get('/dentists'));
    return items[0].nextSlots.map(slot => slot.startAt);
  }

  test('are the first three that nobody has taken', async ({
    visitor,
    patient,
    dentist,
  }) => {
    await requestVisit(patient, dentist, '2027-01-25 09:30');
    expect(await nextStarts(visitor)).toEqual([
      at('2027-01-25 09:00'),
      at('2027-01-25 10:00'),
      at('2027-01-25 10:30'),
    ]);
  });

  test('are found after weeks that are full', async ({ visitor, dentist }) => {
    await dentist.post('/blocks', {
      startAt: at('2027-01-25 09:30'),
      endAt: at('2027-02-19 16:30'),
    });
    expect(await nextStarts(visitor)).toEqual([
      at('2027-01-25 09:00'),
      at('2027-02-19 16:30'),
    ]);
  });
});
