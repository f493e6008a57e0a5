export function withoutDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Text copied from Contacts or a web page can carry direction marks and zero-width spaces. */
export function withoutInvisibleMarks(text: string): string {
  return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Lowercase, without diacritics, with single spaces: `ȘTEFAN  Pop` is `stefan pop`. */
export function foldText(text: string): string {
  return withoutDiacritics(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** The words that must all match. Punctuation parts them, so `Cluj-Napoca,` finds `Cluj Napoca`. */
export function searchWordsOf(query: string): string[] {
  const folded = foldText(withoutInvisibleMarks(query));
  const words = folded.split(/[\s,.;:()"„”“'’–-]+/).filter(word => word !== '');
  const isOnlyPunctuation = words.length === 0 && folded !== '';
  return isOnlyPunctuation ? [folded] : words;
}
