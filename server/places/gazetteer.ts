import type { Place } from '@molaro/core/api/places';
import { entryWithId } from './extract';
import { isInRomania, matchesOf, type Match } from './matches';
import { mentionsOf } from './mentions';

const MAX_PLACES = 8;

function keepHighest(
  matches: Match[],
  score: (match: Match) => number,
): Match[] {
  const highest = Math.max(...matches.map(score));
  return matches.filter(match => score(match) === highest);
}

function agreement({ agreeing }: Match): number {
  return agreeing.filter(mention => !mention.mayBeStreet).length;
}

function fitsRole({ entry, mention }: Match): boolean {
  switch (mention.role) {
    case 'town':
      return entry.isTown;
    case 'commune':
      return !entry.isTown && entry.communeKey === mention.key;
    case 'village':
      return !entry.isTown;
    default:
      return true;
  }
}

/** A county seat hides its namesakes, and a name in use hides a village's former one. */
function likelihood(match: Match): number {
  const { entry, mention } = match;
  const isOwnName = entry.keys[0] === mention.key;
  if (!fitsRole(match)) {
    return 0;
  }
  if (isOwnName && entry.isCountySeat) {
    return 3;
  }
  return isOwnName || entry.isTown ? 2 : 1;
}

/** A village shares the list with foreign namesakes, as `Roma` does. A town doesn't. */
function preferRomania(matches: Match[]): Match[] {
  const atHome = matches.filter(isInRomania);
  const abroad = matches.filter(match => !isInRomania(match));
  return atHome.some(match => match.entry.isTown)
    ? atHome
    : [...atHome, ...abroad];
}

/** The localities that fit an address equally well, best first. Empty when none does. */
export function findPlaces(address: string): Place[] {
  const matches = keepHighest(matchesOf(mentionsOf(address)), agreement);
  // `Bod 12, Brașov` is a house in the village or a street in the city: offer both.
  const houses = matches.filter(match => match.mention.mayBeStreet);
  const others = matches.filter(match => !match.mention.mayBeStreet);
  const best = preferRomania([
    ...keepHighest(houses, likelihood),
    ...keepHighest(others, likelihood),
  ]);
  const placesById = new Map(
    best.map(({ entry }) => [entry.place.id, entry.place]),
  );
  return [...placesById.values()].slice(0, MAX_PLACES);
}

export function findPlaceById(id: string): Place | undefined {
  return entryWithId(id)?.place;
}
