import { distanceKm, roundPosition, type Position } from '@swapshelf/contracts/distance';
import type { AdPlace } from './ads.tables.ts';

export const toAdPlace = (place: AdPlace): AdPlace => ({
  country: place.country,
  town: place.town,
  ...roundPosition(place),
});

export const isAt = (ad: AdPlace, home: Position) => distanceKm(roundPosition(home), ad) === 0;
