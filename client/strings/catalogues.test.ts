import { expect, test } from 'vitest';
import en from './en.json';
import ro from './ro.json';

const PLURAL_FORM = /_(one|few|other)$/;

function flatten(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

const english = new Map(flatten(en));
const romanian = new Map(flatten(ro));

// "One visit" may do without the number.
const placeholdersOf = text =>
  (text.match(/{{(?!count)\w+/g) ?? []).sort().join();

test('Romanian has every English string, with its three plural forms, and no others', () => {
  const expected = [...english.keys()].flatMap(key =>
    key.endsWith('_other') ? [key, key.replace(PLURAL_FORM, '_few')] : key,
  );
  expect([...romanian.keys()].sort()).toEqual(expected.sort());
});

test('each Romanian string has the placeholders of its English one', () => {
  const mismatched = [...romanian].filter(
    ([key, text]) =>
      placeholdersOf(text) !==
      placeholdersOf(english.get(key.replace(/_few$/, '_other'))),
  );
  expect(mismatched).toEqual([]);
});

test('Romanian is written with a comma below ș and ț, never a cedilla', () => {
  expect([...romanian.values()].filter(text => /[şţ]/i.test(text))).toEqual([]);
});
