import { expect, test } from 'vitest';
import { haversineKm, roundKm } from './distance';

test('a degree of latitude is 111.2 km', () => {
  expect(roundKm(haversineKm({ lat: 45, lon: 25 }, { lat: 46, lon: 25 }))).toBe(
    111.2,
  );
});

test('a degree of longitude is half as long at 60° north', () => {
  expect(roundKm(haversineKm({ lat: 60, lon: 25 }, { lat: 60, lon: 26 }))).toBe(
    55.6,
  );
});

test('opposite points are half the way round the Earth apart', () => {
  expect(
    roundKm(haversineKm({ lat: 45, lon: 25 }, { lat: -45, lon: -155 })),
  ).toBe(20015.1);
});
