import { nameKey } from '@molaro/server/places/nameKey';
import type { GeoName } from './geonames';

export interface PlaceRow {
  source: GeoName;
  label: string;
  kind: 'seat' | 'town' | 'village';
  /** The place's own name first. */
  names: string[];
  countyCode?: string;
  commune?: string;
}

export const PLACE_COLUMNS = [
  'id',
  'label',
  'lat',
  'lon',
  'timezone',
  'country',
  'county',
  'commune',
  'kind',
  'keys',
];

export function keysCell(names: string[]): string {
  return [...new Set(names.map(nameKey))].join(',');
}

export function placeCells({
  source,
  label,
  kind,
  names,
  countyCode = '',
  commune = '',
}: PlaceRow): string[] {
  return [
    source.id,
    label,
    source.lat.toFixed(3),
    source.lon.toFixed(3),
    source.timezone,
    source.countryCode,
    countyCode,
    nameKey(commune),
    kind,
    keysCell(names),
  ];
}

export function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

/** GeoNames lists some places twice, and nobody could choose between two equal labels. */
export function withoutRepeats(rows: PlaceRow[]): PlaceRow[] {
  const groups = groupBy(rows, row => nameKey(row.label));
  return [...groups.values()].flatMap(group => group.slice(0, 1));
}
