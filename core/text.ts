export function withoutDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Lowercase, without diacritics, with single spaces: `ȘTEFAN  Pop` is `stefan pop`. */
export function foldText(text: string): string {
  return withoutDiacritics(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** The words that must all match. Punctuation parts them, so `Cluj-Napoca,` finds `Cluj Napoca`. */
export function searchWordsOf(query: string): string[] {
  const folded = foldText(query);
  const words = folded.split(/[\s,.;:()"„”“'’–-]+/).filter(word => word !== '');
  const isOnlyPunctuation = words.length === 0 && folded !== '';
  return isOnlyPunctuation ? [folded] : words;
}
