import type { DentistProfileBody } from '@molaro/core/api/accounts';
import { foldText, searchWordsOf } from '@molaro/core/text';
import { findPlaceById } from '../places/gazetteer';

/** A patient may write one of these where the dentist wrote another. */
const SAME_WORDS = [
  ['strada', 'str.', 'str '],
  ['bulevardul', 'bd', 'bdul', 'b-dul', 'blvd'],
  ['soseaua', 'sos.', 'sos '],
  ['piata', 'pta', 'p-ta'],
  ['sectorul', 'sector'],
  ['targu', 'tg'],
];

/** It adds the place's full name, since an address may say only `sector 6` or `Tg. Mureș`. */
export function searchTextOf(
  { displayName, clinicName, address }: DentistProfileBody,
  placeId: string,
): string {
  // Without the county, or `Brașov` would find all of its villages.
  const locality = findPlaceById(placeId)?.label.replace(/, jud\. .*/, '');
  return foldText([displayName, clinicName, address, locality].join(' '));
}

/** For each word of a query, the spellings of which one must occur. */
export function spellingsToFind(query: string): string[][] {
  const plain = foldText(query)
    .replace(/\bnr\.?\s*(?=\d)/g, '')
    // Their hyphens would part them.
    .replace(/\bb-dul\b/, 'bdul')
    .replace(/\bp-ta\b/, 'pta');
  return searchWordsOf(plain).map(
    word => SAME_WORDS.find(spellings => spellings.includes(word)) ?? [word],
  );
}
