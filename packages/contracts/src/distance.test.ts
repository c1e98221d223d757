import { expect, test } from 'vitest';
import { distanceKm, haversineKm, roundPosition } from './distance.ts';

test('a quarter of the equator and the way to the antipode have their textbook lengths', () => {
  expect(haversineKm({ lat: 0, lng: 0 }, { lat: 0, lng: 90 })).toBeCloseTo(10_007.56, 2);
  expect(distanceKm({ lat: 52.5, lng: 13.4 }, { lat: -52.5, lng: -166.6 })).toBe(20_015);
});

test('a position is rounded to two decimals', () => {
  expect(roundPosition({ lat: 52.5323, lng: -3.7061 })).toEqual({ lat: 52.53, lng: -3.71 });
});
