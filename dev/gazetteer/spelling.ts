const CORRECTIONS = new Map([
  ['Bucharest', 'București'],
  ['C.a. Rosetti', 'C.A. Rosetti'],
  ['Miercurea-Ciuc', 'Miercurea Ciuc'],
  ['Târgu-Mureș', 'Târgu Mureș'],
]);

/** GeoNames mixes cedillas with commas below, `ã` with `ă`, and the old `î` with `â`. */
export function spellInRomanian(name: string): string {
  const spelled = name
    .normalize('NFD')
    .replaceAll('\u0327', '\u0326')
    .replaceAll('\u0303', '\u0306')
    .normalize('NFC')
    .replace(/(?<=\p{L})î(?=\p{L})/gu, 'â')
    .replace(/\s+/g, ' ')
    .replace(/ (Cel|Cu|De|Din|La|Lui|Pe|Sub)(?= )/g, word =>
      word.toLowerCase(),
    );
  return CORRECTIONS.get(spelled) ?? spelled;
}

/** Of two spellings of one name, the one that lost fewer diacritics. */
export function fullerSpelling(first: string, second: string): string {
  const countDiacritics = (name: string) =>
    name.match(/[ăâîșț]/gi)?.length ?? 0;
  return countDiacritics(second) > countDiacritics(first) ? second : first;
}
