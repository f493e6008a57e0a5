const WORDS_BY_KIND = {
  county: 'jud judet judetul',
  commune: 'com comuna',
  village: 'sat satul',
  town: 'mun municipiu municipiul or oras orasul',
  locality: 'loc localitate localitatea',
  // A street's name follows these...
  street: `al alee aleea bd bdul bld blv blvd bul bulevard bulevardul cal cale calea drum drumul
    fundatura intr intrarea pasaj pasajul piata piateta prel prelungirea pta sos sosea soseaua
    spl splai splaiul str strada stradela ulita avenida boulevard calle corso piazza rue via`,
  // ...a building's or a district's follows these...
  landmark: `ansamblul cabinet cabinetul cart cartier cartierul centrul cladire cladirea clinica
    cmi complex complexul dispensar dispensarul hotel incinta langa policlinica spital spitalul
    vizavi zona`,
  // ...and either comes before these.
  nameEnd:
    'avenue center clinic mall plaza road srl strasse straße street ter ut utca',
  number: 'no nr numar numarul',
  // One word follows these, such as the `B` of `sc. B`.
  unit: 'ap apt apartament apartamentul bl bloc blocul cam camera corp corpul et etaj etajul km sc scara',
  filler:
    'bis centru cod county cp demisol fn mansarda mezanin parter postal subsol tel',
};

export type WordKind = keyof typeof WORDS_BY_KIND;

const kindsByWord = new Map(
  Object.entries(WORDS_BY_KIND).flatMap(([kind, words]) =>
    words.split(/\s+/).map(word => [word, kind as WordKind]),
  ),
);

/** The part that a word plays in an address, or nothing for a word that may belong to a name. */
export function kindOf(word: string): WordKind | undefined {
  return /\d/.test(word) ? 'number' : kindsByWord.get(word);
}
