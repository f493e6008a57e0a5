import { readFileSync } from 'node:fs';
import type { Place } from '@molaro/core/api/places';

export interface Entry {
  place: Place;
  /** Name keys, the place's own first. */
  keys: string[];
  isCountySeat: boolean;
  isTown: boolean;
  /** The name key of the commune or town that the place belongs to. */
  communeKey: string;
  countyCode: string;
  countryCode: string;
}

function readRows(fileName: string): string[] {
  return readFileSync(new URL(`data/${fileName}`, import.meta.url), 'utf8')
    .split(/\r?\n/)
    .filter(row => row !== '' && !row.startsWith('#'));
}

function firstCellOf(row: string): string {
  return row.slice(0, row.indexOf('\t'));
}

function keysOf(row: string): string[] {
  return row.slice(row.lastIndexOf('\t') + 1).split(',');
}

function indexByKey(rows: string[]): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const row of rows) {
    for (const key of keysOf(row)) {
      index.set(key, index.get(key)?.concat(row) ?? [row]);
    }
  }
  return index;
}

function parseEntry(row: string): Entry {
  const [
    id = '',
    label = '',
    lat,
    lon,
    timezone = '',
    countryCode = '',
    countyCode = '',
    communeKey = '',
    kind,
  ] = row.split('\t');
  return {
    place: { id, label, lat: Number(lat), lon: Number(lon), timezone },
    keys: keysOf(row),
    isCountySeat: kind === 'seat',
    isTown: kind === 'seat' || kind === 'town',
    communeKey,
    countyCode,
    countryCode,
  };
}

// Rows stay text until an address names them, which keeps the start quick and the heap small.
const placeRows = readRows('places.tsv');
const placeRowsById = new Map(placeRows.map(row => [firstCellOf(row), row]));
const placeRowsByKey = indexByKey(placeRows);
const countryRowsByKey = indexByKey(readRows('countries.tsv'));

export function isPlaceName(key: string): boolean {
  return placeRowsByKey.has(key);
}

/** In the file's order: Romania before the world, towns before villages, then by population. */
export function entriesNamed(key: string): Entry[] {
  return (placeRowsByKey.get(key) ?? []).map(parseEntry);
}

export function entryWithId(id: string): Entry | undefined {
  const row = placeRowsById.get(id);
  return row === undefined ? undefined : parseEntry(row);
}

export function countryCodeOf(key: string): string | undefined {
  return countryRowsByKey.get(key)?.map(firstCellOf)[0];
}
