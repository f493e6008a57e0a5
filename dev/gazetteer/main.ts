import { writeFileSync } from 'node:fs';
import { readGeoNames } from './geonames';
import { romanianRows } from './romania';
import { keysCell, PLACE_COLUMNS, placeCells, withoutRepeats } from './rows';
import { countryNames, worldRows } from './world';

const DATA_FOLDER = new URL('../../server/places/data/', import.meta.url);

function writeTable(
  fileName: string,
  credit: string,
  columns: string[],
  rows: string[][],
) {
  const lines = [
    `# ${credit}`,
    '# Made by `npm run gazetteer`. Do not edit.',
    `# ${columns.join('\t')}`,
    ...rows.map(cells => cells.join('\t')),
  ];
  writeFileSync(new URL(fileName, DATA_FOLDER), `${lines.join('\n')}\n`);
  console.log(`Wrote ${rows.length} rows to ${fileName}.`);
}

const geoNames = readGeoNames();
const places = withoutRepeats([
  ...romanianRows(geoNames),
  ...worldRows(geoNames),
]);
const countryCodes = new Set(places.map(place => place.source.countryCode));

writeTable(
  'places.tsv',
  'From GeoNames (https://www.geonames.org), CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). Filtered and respelled.',
  PLACE_COLUMNS,
  places.map(placeCells),
);
writeTable(
  'countries.tsv',
  'From Unicode CLDR (https://cldr.unicode.org), Unicode License.',
  ['country', 'keys'],
  [...countryCodes].sort().map(code => [code, keysCell(countryNames(code))]),
);
