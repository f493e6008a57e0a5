import { foldText } from '@molaro/core/text';

const FULL_WORDS = new Map([
  ['rm', 'ramnicu'],
  ['sec', 'sector'],
  ['sect', 'sector'],
  ['sectorul', 'sector'],
  ['sf', 'sfantu'],
  ['tg', 'targu'],
]);

/** Folded words with abbreviations spelled out: `Tg.-Mureș, nr5` is `targu mures nr 5`. */
export function wordsOf(text: string): string[] {
  return foldText(text)
    .replace(/\b([bp])-(dul|ta)\b/g, '$1$2')
    .replace(/\b(nr|sect|sector|sectorul)(?=\d)/g, '$1 ')
    .split(/[^\p{L}\d]+/u)
    .filter(word => word !== '')
    .map(word => FULL_WORDS.get(word) ?? word);
}

/** The form in which names are stored and looked up. After changing it, run `npm run gazetteer`. */
export function nameKey(name: string): string {
  return wordsOf(name).join(' ');
}

/** As written until 1993: `Tîrgu Jiu`. */
export function oldSpellingOf(name: string): string {
  return name.replaceAll('â', 'î');
}
