import { kindOf, type WordKind } from './addressWords';
import { countyCodeOf } from './counties';
import { countryCodeOf, isPlaceName } from './extract';
import { wordsOf } from './nameKey';

const MAX_NAME_WORDS = 5;

/** What stands between two commas, numbers or address words such as `Str.` and `jud.`. */
export interface Phrase {
  /** Each is a known name, which may have several words, or one unknown word. */
  terms: string[];
  openedBy?: WordKind;
  /** The number or address word that ends the phrase. */
  nextWord?: string;
}

export function isKnownName(key: string): boolean {
  return (
    isPlaceName(key) ||
    countyCodeOf(key) !== undefined ||
    countryCodeOf(key) !== undefined
  );
}

/** The longest name wins, so `Târgu Mureș` is never read as the county of Mureș. */
function termsOf(words: string[]): string[] {
  const terms = [];
  let start = 0;
  while (start < words.length) {
    const name = words.slice(start, start + MAX_NAME_WORDS);
    while (name.length > 1 && !isKnownName(name.join(' '))) {
      name.pop();
    }
    terms.push(name.join(' '));
    start += name.length;
  }
  return terms;
}

function phrasesOfPart(part: string): Phrase[] {
  let current: Phrase = { terms: [] };
  const phrases = [current];
  for (const term of termsOf(wordsOf(part))) {
    const kind = term.includes(' ') ? undefined : kindOf(term);
    const startsStreetName =
      current.openedBy === 'street' && current.terms.length === 0;
    if (term.startsWith('sector ')) {
      current = { terms: [term], openedBy: 'locality' };
      phrases.push(current);
    } else if (kind === undefined || startsStreetName) {
      current.terms.push(term);
    } else {
      current.nextWord = term;
      current = { terms: [], openedBy: kind };
      phrases.push(current);
    }
  }
  return phrases;
}

export function phrasesOf(address: string): Phrase[] {
  return address
    .split(/[,;()\n]/)
    .flatMap(phrasesOfPart)
    .filter(phrase => phrase.terms.length > 0);
}
