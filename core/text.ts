/** Lowercase, without diacritics, with single spaces: `ȘTEFAN  Pop` is `stefan pop`. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** The words that must all match. Punctuation parts them, so `Cluj-Napoca,` finds `Cluj Napoca`. */
export function searchWordsOf(query: string): string[] {
  return foldText(query)
    .split(/[\s,.;:()"„”“'’–-]+/)
    .filter(word => word !== '');
}
