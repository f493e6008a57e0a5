import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { placeSchema } from '@molaro/core/api/places';
import { findPlaceById, findPlaces } from './gazetteer';

const labelsFor = address => findPlaces(address).map(place => place.label);

describe.each([
  [
    'a street named after another town',
    {
      'Calea București 80, Craiova': 'Craiova, jud. Dolj',
      'Str. Alba Iulia 2, Timișoara': 'Timișoara, jud. Timiș',
      'Strada Paris, nr. 5, Cluj-Napoca': 'Cluj-Napoca, jud. Cluj',
      'Șos. București-Ploiești, Otopeni': 'Otopeni, jud. Ilfov',
    },
  ],
  [
    'a village name that several counties have',
    {
      'Florești, jud. Cluj': 'Florești, jud. Cluj',
      'Florești, Prahova': 'Florești, jud. Prahova',
      'Florești, MH': 'Florești, jud. Mehedinți',
      'Sat Florești, Com. Țânțăreni': 'Florești, com. Țânțăreni, jud. Gorj',
    },
  ],
  [
    'a county named like its seat',
    {
      'Bod, jud. Brașov': 'Bod, jud. Brașov',
      'Str. Gării 3, Făgăraș, Brașov': 'Făgăraș, jud. Brașov',
      'Brașov, jud. Brașov': 'Brașov, jud. Brașov',
      'Str. Lungă 14, Brașov': 'Brașov, jud. Brașov',
    },
  ],
  [
    'a county seat named like a village',
    {
      'Str. Mică 2, Satu Mare': 'Satu Mare, jud. Satu Mare',
      'Str. Mică 2, Satu Mare, Harghita': 'Satu Mare, jud. Harghita',
    },
  ],
  [
    'the locality first or last',
    {
      'Oradea, Str. Teiului 9': 'Oradea, jud. Bihor',
      'Str. Teiului 9, Oradea': 'Oradea, jud. Bihor',
      'Jud. Timiș, Mun. Lugoj, Str. Cluj 4': 'Lugoj, jud. Timiș',
    },
  ],
  [
    'abbreviations',
    {
      'B-dul Timișoara 8, Arad': 'Arad, jud. Arad',
      'Șos. Alexandria 12, Giurgiu': 'Giurgiu, jud. Giurgiu',
      'P-ța Trandafirilor 3, Tg.-Mureș': 'Târgu Mureș, jud. Mureș',
      'Com. Florești, Sat Luna de Sus': 'Luna de Sus, com. Florești, jud. Cluj',
    },
  ],
  [
    'a town’s usual short name',
    {
      'Str. Crișan 4, Dr. Tr. Severin': 'Drobeta-Turnu Severin, jud. Mehedinți',
      'Str. Republicii 2, Tr. Măgurele': 'Turnu Măgurele, jud. Teleorman',
      'Bd. Decebal 5, P. Neamț': 'Piatra Neamț, jud. Neamț',
      'M. Ciuc, jud. Harghita': 'Miercurea Ciuc, jud. Harghita',
      'C-lung Moldovenesc': 'Câmpulung Moldovenesc, jud. Suceava',
    },
  ],
  [
    'a sector of Bucharest',
    {
      'Bd. Iuliu Maniu 7, sector 6': 'Sector 6, București',
      'BUCURESTI SECTORUL 3, Str. Traian 20': 'Sector 3, București',
      'Strada Polonă sect.1 București': 'Sector 1, București',
    },
  ],
  [
    'an old spelling',
    {
      'Tîrgu Jiu': 'Târgu Jiu, jud. Gorj',
      'Rimnicu Vilcea': 'Râmnicu Vâlcea, jud. Vâlcea',
      'Horezu, jud. Vîlcea': 'Horezu, jud. Vâlcea',
      'Piteşti, Argeş': 'Pitești, jud. Argeș',
    },
  ],
  [
    'missing hyphens, commas or diacritics',
    {
      'str horea 5 cluj napoca': 'Cluj-Napoca, jud. Cluj',
      'craiova calea bucuresti 80': 'Craiova, jud. Dolj',
      'Strada Lunga Brasov': 'Brașov, jud. Brașov',
      'strada morii campina prahova': 'Câmpina, jud. Prahova',
      'Str.Oituz,nr4,Popesti Leordeni': 'Popești-Leordeni, jud. Ilfov',
    },
  ],
  [
    'a postcode or the country',
    {
      'Str. Păcurari 21, Iași 700511, România': 'Iași, jud. Iași',
      'Str. Turnului 2, 550197 Sibiu, RO': 'Sibiu, jud. Sibiu',
      'Drumul Taberei 34, Bucharest, Ilfov, Romania': 'București',
    },
  ],
  [
    'details of the building',
    {
      'Str. Lungă 5, bl. A, sc. B, parter, ap. 3, Brașov':
        'Brașov, jud. Brașov',
      'Clinica Victoria, Palas Mall, Iași': 'Iași, jud. Iași',
      'Cartier Gheorgheni, Cluj-Napoca': 'Cluj-Napoca, jud. Cluj',
    },
  ],
  [
    'no word for "street"',
    {
      'Mihai Eminescu nr. 5, Iași': 'Iași, jud. Iași',
      'Eroilor 12, Sibiu': 'Sibiu, jud. Sibiu',
    },
  ],
  [
    'a Hungarian or German name',
    {
      'Petőfi Sándor utca 5, Csíkszereda': 'Miercurea Ciuc, jud. Harghita',
      Kolozsvár: 'Cluj-Napoca, jud. Cluj',
      Hermannstadt: 'Sibiu, jud. Sibiu',
    },
  ],
  [
    'an unknown village in a known commune',
    {
      'Sat Măseluța, Com. Bod, jud. Brașov': 'Bod, jud. Brașov',
    },
  ],
  [
    'a city abroad',
    {
      'Rue de Rivoli 5, Paris, France': 'Paris, Franța',
      'Via Roma 5, Torino': 'Turin, Italia',
      'Hauptstraße 5, 10115 Berlin, Deutschland': 'Berlin, Germania',
    },
  ],
])('an address with %s', (_kind, labelsByAddress) => {
  test.each(Object.entries(labelsByAddress))(
    '"%s" gives only %s',
    (address, label) => {
      expect(labelsFor(address)).toEqual([label]);
    },
  );
});

test.each([
  'Strada Paris 5',
  'Str. Alba Iulia',
  'Strada Tudor Vladimirescu',
  'Bulevardul Regina Victoria',
  'Str. 23 August 4',
  'Șoseaua București-Ploiești',
  'Mihai Eminescu 5',
])('the street "%s" is not taken for a town', address => {
  expect(findPlaces(address)).toEqual([]);
});

test.each([
  'Măseluța, jud. Iași',
  'Str. Principală 5, Măseluța, Iași',
  'Iași, sat Măseluța',
])('the unknown village in "%s" is not put in the county seat', address => {
  expect(findPlaces(address)).toEqual([]);
});

test('a village is not swapped for its namesake in another county', () => {
  expect(findPlaces('Bod, jud. Cluj')).toEqual([]);
});

test.each(['', ' , ', 'qwerty 12', 'România', 'jud. Brașov', 'Alba'])(
  '"%s" names no locality',
  address => {
    expect(findPlaces(address)).toEqual([]);
  },
);

test('namesakes are offered under labels that tell them apart', () => {
  expect(labelsFor('Str. Eroilor 2, Florești').slice(0, 3)).toEqual([
    'Florești, jud. Prahova',
    'Florești, jud. Cluj',
    'Florești, com. Florești-Stoenești, jud. Giurgiu',
  ]);
});

test('a name that may be a village or a street offers the village and the city', () => {
  expect(labelsFor('Nicolae Bălcescu 5, Constanța')).toEqual([
    'Nicolae Bălcescu, jud. Constanța',
    'Constanța, jud. Constanța',
  ]);
});

test('a Romanian village ranks before a foreign capital', () => {
  expect(labelsFor('Roma')).toEqual(['Roma, jud. Botoșani', 'Rome, Italia']);
});

test('at most eight places are offered', () => {
  expect(findPlaces('Poiana')).toHaveLength(8);
});

test.each([
  ['Sibiu', 45.8, 24.15, 'Europe/Bucharest'],
  ['Viena', 48.2, 16.37, 'Europe/Vienna'],
])(
  '%s carries its coordinates and time zone',
  (address, lat, lon, timezone) => {
    expect(findPlaces(address)).toMatchObject([
      { lat: expect.closeTo(lat, 1), lon: expect.closeTo(lon, 1), timezone },
    ]);
  },
);

test('any jumble of address words gives well-formed places', () => {
  const word = fc.oneof(
    fc.constantFrom(
      'Str.',
      'jud.',
      'sat',
      'sector',
      'bl.',
      '3',
      ',',
      'Iași',
      'Lunca',
    ),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(word), words => {
      const places = findPlaces(words.join(' '));
      expect(placeSchema.array().parse(places)).toEqual(places);
    }),
    { seed: 1 },
  );
});

test('a place is found again by its id', () => {
  const [place] = findPlaces('Bod, jud. Brașov');
  expect(findPlaceById(place.id)).toEqual(place);
});

test.each(['', '68', 'nowhere'])('the id "%s" finds nothing', id => {
  expect(findPlaceById(id)).toBeUndefined();
});
