import { expect, test } from 'vitest';
import { foldText, searchWordsOf } from './text';

test.each([
  'Ștefan Țăranu',
  'Ştefan Ţăranu',
  '  STEFAN   taranu ',
  'S\u0326tefan T\u0326a\u0306ranu',
])('%j folds to plain lowercase', typed => {
  expect(foldText(typed)).toBe('stefan taranu');
});

test('punctuation parts the words of a search', () => {
  expect(searchWordsOf('Dr.Pop, Cluj-Napoca')).toEqual([
    'dr',
    'pop',
    'cluj',
    'napoca',
  ]);
});

test('a search of only punctuation looks for that punctuation', () => {
  expect(searchWordsOf("'")).toEqual(["'"]);
});
