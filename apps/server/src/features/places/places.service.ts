import { haversineKm } from '@swapshelf/contracts/distance';
import { PAGE_SIZE } from '@swapshelf/contracts/fields';
import type { Place, PlaceInput } from '@swapshelf/contracts/places';
import type { Db } from '../../platform/db/database.ts';
import { Problem } from '../../platform/problem.ts';
import { areaKey, postcodeKey, SAME_TOWN_KM, townKey } from './place-keys.ts';
import * as queries from './places.queries.ts';

const toPlace = ({ country, postcode, town, lat, lng }: Place): Place => ({
  country,
  postcode,
  town,
  lat,
  lng,
});

async function findPostcode(db: Db, country: string, typed: string) {
  const key = postcodeKey(country, typed);
  const area = areaKey(country, key);
  const exact = await queries.findPostcode(db, country, key);
  return exact ?? (area ? queries.findPostcode(db, country, area) : undefined);
}

/** The town of exactly that name, else the largest. Villages of unknown size need their postcode. */
async function findTown(db: Db, country: string, name: string, field: string) {
  const towns = await queries.townsNamed(db, country, townKey(name));
  const spelt = towns.find(({ town, postcode }) => !postcode && town === name);
  const found = spelt ?? towns[0];
  if (found?.postcode && towns.some((other) => haversineKm(found, other) > SAME_TOWN_KM)) {
    throw new Problem(422, 'places.errors.severalTowns', { field, values: { town: name } });
  }
  return found && toPlace(found);
}

async function refuse(db: Db, { country, postcode, town }: PlaceInput): Promise<never> {
  const coverage = await queries.coverageOf(db, country);
  if (!coverage) throw new Problem(422, 'places.errors.countryUnknown', { field: 'country' });
  if (postcode) {
    const code = coverage === 'all' ? 'postcodeUnknown' : 'postcodesNotLoaded';
    throw new Problem(422, `places.errors.${code}`, { field: 'postcode', values: { postcode } });
  }
  if (town)
    throw new Problem(422, 'places.errors.townUnknown', { field: 'town', values: { town } });
  throw new Problem(422, 'places.errors.required', { field: 'postcode' });
}

export type PlacesService = typeof places;

export const places = {
  countries: queries.countries,

  /** The centre of a place, unrounded. An unknown place is refused, naming the field. */
  async resolve(db: Db, input: PlaceInput): Promise<Place> {
    const { country, postcode, town } = input;
    const byPostcode = postcode ? await findPostcode(db, country, postcode) : undefined;
    if (byPostcode) {
      // A postcode may cover several villages, and the person knows which is theirs.
      const named = town ? await queries.townsNamed(db, country, townKey(town)) : [];
      const near = named.filter((one) => haversineKm(one, byPostcode) <= SAME_TOWN_KM);
      const label = near.find((one) => one.town === town) ?? near[0];
      return town === byPostcode.town
        ? byPostcode
        : { ...byPostcode, town: (label ?? byPostcode).town };
    }
    // A wrong postcode is not passed over for the town beside it, unless it may be merely missing.
    const mayUseTown = !postcode || (await queries.coverageOf(db, country)) !== 'all';
    const byTown = town && mayUseTown ? await findTown(db, country, town, 'town') : undefined;
    const typedInstead = postcode && !/\d/.test(postcode) ? postcode : undefined;
    return (
      byTown ??
      (typedInstead ? await findTown(db, country, typedInstead, 'postcode') : undefined) ??
      refuse(db, input)
    );
  },

  async search(db: Db, country: string, q: string) {
    const [code, name] = [postcodeKey(country, q), townKey(q)];
    const byCode = code ? await queries.postcodesStartingWith(db, country, code, PAGE_SIZE) : [];
    const area = byCode.length === 0 ? await findPostcode(db, country, q) : undefined;
    // A town has a row for each of its spellings, so some rows repeat.
    const byName = name ? await queries.townsStartingWith(db, country, name, 2 * PAGE_SIZE) : [];
    const codes = area ? [area] : byCode;
    const found =
      /\d/.test(q) || code === codes[0]?.postcode ? [...codes, ...byName] : [...byName, ...codes];
    const distinct = new Map(
      found.map((place) => [`${place.postcode}|${place.town}`, toPlace(place)]),
    );
    return {
      items: [...distinct.values()].slice(0, PAGE_SIZE),
      nextCursor: null,
      postcodes: (await queries.coverageOf(db, country)) ?? 'central',
    };
  },
};
