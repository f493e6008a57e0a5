import { countyCodeOf } from './counties';
import { countryCodeOf, entriesNamed, type Entry } from './extract';
import type { Mention } from './mentions';

/** One reading of an address: `mention` names `entry`. */
export interface Match {
  entry: Entry;
  mention: Mention;
  /** The mentions of the entry, its commune, its county or its country. */
  agreeing: Mention[];
}

export function isInRomania({ entry }: Match): boolean {
  return entry.countryCode === 'RO';
}

function namesCountyOf(entry: Entry, key: string): boolean {
  const code = countyCodeOf(key) ?? key.toUpperCase();
  // Ilfov surrounds Bucharest, and people write `București, Ilfov`.
  return (
    code === entry.countyCode || (code === 'IF' && entry.countyCode === 'B')
  );
}

function agrees(entry: Entry, { key, role }: Mention): boolean {
  if (role === 'county') {
    return namesCountyOf(entry, key);
  }
  return (
    entry.keys.includes(key) ||
    entry.communeKey === key ||
    namesCountyOf(entry, key) ||
    countryCodeOf(key) === entry.countryCode
  );
}

/** A county, commune or country that the place has to lie in. */
function isBoundary({ key, role, mayBeStreet }: Mention): boolean {
  if (role === 'commune') {
    return entriesNamed(key).some(entry => entry.communeKey === key);
  }
  const isCountyCode = role === 'county' && key.length === 2;
  const isArea = (countyCodeOf(key) ?? countryCodeOf(key)) !== undefined;
  return isCountyCode || (isArea && !mayBeStreet);
}

function isConfirmed({ mention, agreeing }: Match): boolean {
  return agreeing.some(
    other => other !== mention && countryCodeOf(other.key) !== 'RO',
  );
}

/** After a village that we don't know, `Iași` is the county, and its seat may be far away. */
function meansCounty(
  { mention, agreeing }: Match,
  mentions: Mention[],
): boolean {
  const countyCode = countyCodeOf(mention.key);
  if (
    countyCode === undefined ||
    countyCode === 'B' ||
    mention.role !== undefined
  ) {
    return false;
  }
  const earlier = mentions.slice(0, mentions.indexOf(mention));
  const villages = mentions.filter(other => other.role === 'village');
  return [...earlier, ...villages].some(
    other => !other.mayBeStreet && !agreeing.includes(other),
  );
}

function standsAlone(match: Match, mentions: Mention[]): boolean {
  const { entry, mention } = match;
  if (mention.mayBeStreet || meansCounty(match, mentions)) {
    return false;
  }
  const isDoubtful =
    mention.mayBeFragment || countyCodeOf(mention.key) !== undefined;
  const isRural = mention.role === 'village' || mention.role === 'commune';
  return isInRomania(match)
    ? entry.isTown || !isDoubtful
    : !isDoubtful && !isRural;
}

function entriesFor({ key, mayBeFragment }: Mention): Entry[] {
  // Other names are often short forms, and those also begin the names of other villages.
  return entriesNamed(key).filter(
    entry => !mayBeFragment || entry.isCountySeat || entry.keys[0] === key,
  );
}

function isFirstWithKey(
  mention: Mention,
  position: number,
  mentions: Mention[],
): boolean {
  return mentions.findIndex(other => other.key === mention.key) === position;
}

/** Every reading that nothing else in the address speaks against. */
export function matchesOf(mentions: Mention[]): Match[] {
  const boundaries = mentions.filter(isBoundary);
  return mentions
    .filter(mention => mention.role !== 'county')
    .filter(isFirstWithKey)
    .flatMap(mention =>
      entriesFor(mention)
        .filter(entry => boundaries.every(boundary => agrees(entry, boundary)))
        .map(entry => ({
          entry,
          mention,
          agreeing: mentions.filter(other => agrees(entry, other)),
        })),
    )
    .filter(match => isConfirmed(match) || standsAlone(match, mentions));
}
