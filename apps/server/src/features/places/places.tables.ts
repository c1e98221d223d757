import type { PostcodeCoverage } from '@swapshelf/contracts/places';

export interface PostcodeRow {
  country: string;
  key: string;
  postcode: string;
  town: string;
  lat: number;
  lng: number;
}

export interface TownRow extends Omit<PostcodeRow, 'postcode'> {
  postcode: string | null;
  population: number;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    postcodes: PostcodeRow;
    towns: TownRow;
    place_countries: { country: string; postcodes: PostcodeCoverage };
  }
}
