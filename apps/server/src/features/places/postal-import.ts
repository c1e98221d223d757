import { haversineKm } from '@swapshelf/contracts/distance';
import { lockUntilCommit, type Db } from '../../platform/db/database.ts';
import { groupInSlices, inSlices } from '../../platform/slices.ts';
import type { PostalPlace } from './geonames-file.ts';
import { areaKey, postcodeKey, SAME_TOWN_KM, townKey, townKeys } from './place-keys.ts';
import * as queries from './places.queries.ts';
import type { PostcodeRow, TownRow } from './places.tables.ts';

type Group = [PostalPlace, ...PostalPlace[]];
/** The population of the built-in town that a place is, if it is one. */
type Known = (place: PostalPlace) => number | undefined;

const SLICE = 2000;

/** The median, because these files hold the odd place that is hundreds of kilometres off. */
function centre(places: Group) {
  const median = (axis: 'lat' | 'lng') => {
    const values = places.map((place) => place[axis]).sort((a, b) => a - b);
    const middle = values.slice((values.length - 1) >> 1, (values.length >> 1) + 1);
    return Number((middle.reduce((a, b) => a + b) / middle.length).toFixed(4));
  };
  return { lat: median('lat'), lng: median('lng') };
}

/** A postcode is named after its largest known town, else after its municipality's own village. */
function toPostcode(key: string, places: Group, known: Known): PostcodeRow {
  const weight = (place: PostalPlace) =>
    known(place) ?? (place.town === place.municipality ? -1 : -2);
  const { country, postcode, town } = places.reduce((a, b) => (weight(b) > weight(a) ? b : a));
  return { country, key, postcode, town, ...centre(places) };
}

/** The places of one name that are not built in, with namesakes far apart kept as separate towns. */
function toTowns(namesakes: Group, known: Known): TownRow[] {
  const towns: Group[] = [];
  for (const place of namesakes) {
    if (known(place) !== undefined) continue;
    const near = towns.find(([first]) => haversineKm(first, place) <= SAME_TOWN_KM);
    if (near) near.push(place);
    else towns.push([place]);
  }
  return towns.flatMap((places) => {
    const { country, town, postcode } = places[0];
    const position = centre(places);
    return townKeys([town]).map((key) => ({
      country,
      key,
      town,
      postcode,
      ...position,
      population: 0,
    }));
  });
}

async function knownTowns(db: Db, country: string): Promise<Known> {
  const builtIn = Map.groupBy(await queries.builtInTowns(db, country), (town) => town.key);
  const keys = new Map<string, string>();
  return (place) => {
    const key = keys.get(place.town) ?? townKey(place.town.split('/').at(-1) ?? '');
    keys.set(place.town, key);
    return builtIn.get(key)?.find((town) => haversineKm(town, place) <= SAME_TOWN_KM)?.population;
  };
}

async function summarise(db: Db, country: string, places: PostalPlace[]) {
  const known = await knownTowns(db, country);
  const byCode = await groupInSlices(places, (place) => postcodeKey(country, place.postcode));
  const byArea = await groupInSlices(places, (place) =>
    areaKey(country, postcodeKey(country, place.postcode)),
  );
  const byName = await groupInSlices(places, (place) => place.town);

  const postcodes: PostcodeRow[] = [];
  for await (const slice of inSlices([...byCode], SLICE)) {
    postcodes.push(...slice.map(([key, group]) => toPostcode(key, group, known)));
  }
  for (const [key, group] of byArea) {
    if (!byCode.has(key)) postcodes.push({ ...toPostcode(key, group, known), postcode: key });
  }
  const towns: TownRow[] = [];
  for await (const slice of inSlices([...byName.values()], SLICE)) {
    towns.push(...slice.flatMap((group) => toTowns(group, known)));
  }
  return { postcodes, towns, count: byCode.size };
}

/** Adds or updates the postcodes and villages of a file, one country to a transaction. */
export async function importPostalPlaces(
  db: Db,
  all: PostalPlace[],
  onProgress: (country: string, done: number, total: number) => void,
) {
  const imported: { country: string; postcodes: number }[] = [];
  for (const [country, places] of await groupInSlices(all, (place) => place.country)) {
    const { postcodes, towns, count } = await summarise(db, country, places);
    let done = 0;
    const advance = (rows: unknown[]) =>
      onProgress(country, (done += rows.length), postcodes.length + towns.length);
    await db.transaction().execute(async (trx) => {
      await lockUntilCommit(trx, 'places');
      for await (const slice of inSlices(postcodes, SLICE)) {
        await queries.savePostcodes(trx, slice);
        advance(slice);
      }
      await queries.removeImportedTowns(
        trx,
        country,
        places.map((place) => place.postcode),
      );
      for await (const slice of inSlices(towns, SLICE)) {
        await queries.addTowns(trx, slice);
        advance(slice);
      }
      await queries.setCoverage(trx, country, 'all');
    });
    imported.push({ country, postcodes: count });
  }
  return imported;
}
