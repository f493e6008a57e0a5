import { expect, test } from 'vitest';
import { fullerSpelling, spellInRomanian } from './spelling';

test.each([
  ['Reşiţa', 'Reșița'],
  ['Zãrneşti', 'Zărnești'],
  ['Sînmartin', 'Sânmartin'],
  ['Întorsura  Buzăului', 'Întorsura Buzăului'],
  ['Vicovu De Sus', 'Vicovu de Sus'],
  ['Bucharest', 'București'],
])('"%s" is spelled "%s"', (name, spelled) => {
  expect(spellInRomanian(name)).toBe(spelled);
});

test('the spelling that kept its diacritics is chosen', () => {
  expect(fullerSpelling('Magurele', 'Măgurele')).toBe('Măgurele');
});
