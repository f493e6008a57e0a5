import { kindOf } from './addressWords';
import { countyCodeOf } from './counties';
import { countryCodeOf, entriesNamed } from './extract';
import { isKnownName, phrasesOf, type Phrase } from './phrases';

const ROLES = ['county', 'commune', 'village', 'town', 'locality'] as const;
const HOUSE_NUMBER = /^\d{1,3}[a-z]?$/;
const POSTCODE = /^\d{6}$/;
// Genitives and surnames: Unirii, Victoriei, Eroilor, Spitalului, Eminescu, Lăpușneanu.
const STREET_NAME_ENDING = /(ii|ei|lor|lui|escu|eanu)$/;

/** A term of an address that may name a locality, a county or a country. */
export interface Mention {
  key: string;
  /** What the address itself calls it, as in `jud. Iași`. */
  role?: (typeof ROLES)[number];
  /** As in `Mihai Eminescu 5`, which is also a commune. */
  mayBeStreet?: boolean;
  /** Beside unknown words, so perhaps only a piece of a longer name. */
  mayBeFragment?: boolean;
}

function namesCountySeat(key: string): boolean {
  return entriesNamed(key).some(
    entry => entry.isCountySeat && entry.keys[0] === key,
  );
}

function namesRomanianTown(key: string): boolean {
  return entriesNamed(key).some(
    entry => entry.isTown && entry.communeKey === key,
  );
}

function looksLikeStreet({ terms, nextWord = '' }: Phrase): boolean {
  const name = terms.join(' ');
  // Villages without street names number their houses as `Bod nr. 12`.
  return nextWord === 'nr'
    ? name.includes(' ') || STREET_NAME_ENDING.test(name)
    : HOUSE_NUMBER.test(nextWord);
}

function mentionsIn(phrase: Phrase, addressHasStreet: boolean): Mention[] {
  const role = ROLES.find(candidate => candidate === phrase.openedBy);
  // A lone letter belongs to the house number: `38 A`.
  const terms = phrase.terms.filter(term => term.length > 1);
  const mayBeStreet = !addressHasStreet && looksLikeStreet(phrase);
  const mayBeFragment = !terms.every(isKnownName);
  return terms.map((key, position) => {
    const leadsAsPlace =
      position === 0 &&
      (role !== undefined || (terms.length > 1 && namesCountySeat(key)));
    return leadsAsPlace ? { key, role } : { key, mayBeStreet, mayBeFragment };
  });
}

/** Nothing shows where the street ends in `Strada Lungă Brașov`, so only large places count. */
function mentionsAfterStreetName({ terms, nextWord = '' }: Phrase): Mention[] {
  const hasPostcode = POSTCODE.test(nextWord);
  const hasHouseNumber = kindOf(nextWord) === 'number' && !hasPostcode;
  const names = terms.filter(term => countryCodeOf(term) !== 'RO');
  const streetEnd = names.findLastIndex(
    name => !namesCountySeat(name) && countyCodeOf(name) === undefined,
  );
  // `Șoseaua București Ploiești` is all street.
  if (hasHouseNumber || streetEnd === -1) {
    return [];
  }
  const places = names.slice(streetEnd + 1).map(key => ({ key }));
  const lastTerm = names[streetEnd] ?? '';
  const mayEndInTown =
    streetEnd > 0 &&
    (hasPostcode || places.length > 0) &&
    namesRomanianTown(lastTerm);
  return mayEndInTown
    ? [{ key: lastTerm, mayBeStreet: true }, ...places]
    : places;
}

/** The terms that may name a place, in the order typed. Streets and buildings are left out. */
export function mentionsOf(address: string): Mention[] {
  const phrases = phrasesOf(address);
  const hasStreet = phrases.some(phrase => phrase.openedBy === 'street');
  return phrases.flatMap(phrase => {
    if (kindOf(phrase.nextWord ?? '') === 'nameEnd') {
      return [];
    }
    switch (phrase.openedBy) {
      case 'street':
      case 'landmark':
        return mentionsAfterStreetName(phrase);
      case 'unit':
        return mentionsIn(
          { ...phrase, terms: phrase.terms.slice(1) },
          hasStreet,
        );
      default:
        return mentionsIn(phrase, hasStreet);
    }
  });
}
