import { distanceKm } from '@swapshelf/contracts/distance';
import { BestRings, type FoundRing, type Selection } from './best-rings.ts';
import { handoverKm, IMPOSSIBLE } from './ring-rules.ts';
import type { GraphAd, Slot } from './want-graph.ts';

/** An ad at some distance from the member. */
interface Hop {
  ad: GraphAd;
  km: number;
}

/** An ad whose seller would take one of the member's. */
interface Closing extends Hop {
  own: GraphAd;
}

/** The ad opposite the member's in a ring of four, with the ways back from it once known. */
interface Middle extends Hop {
  waysBack?: { closing: Closing; km: number }[];
}

/** Own ads with the same wants, place and handover, which are searched together. */
interface Start {
  own: Map<Slot, GraphAd[]>;
  origin: GraphAd;
  /** What the member would take and can get, nearest first. */
  firsts: Hop[];
  closings?: Map<Slot, Closing[]>;
}

interface Search {
  best: BestRings;
  stepsLeft: number;
}

const NOTHING: never[] = [];
const byKm = (a: { km: number }, b: { km: number }) => a.km - b.km;
const joinsRings = (ad: GraphAd) => ad.topUpCents === 0;

// A round trip is at least twice its farthest stop, give or take the rounding of each leg.
const ROUNDING_KM = 3;
const isOutOfReach = (search: Search, hop: Hop) =>
  2 * hop.km - ROUNDING_KM > search.best.maxKm || search.stepsLeft <= 0;

/**
 * The best swaps and rings through any of one member's ads. It walks outwards from the ads and
 * back towards them, nearest first, and stops where nothing could beat what it holds, so the
 * result is exact unless `maxSteps` handovers have been tried.
 */
export function findRings(
  ownAds: GraphAd[],
  { maxSteps = Infinity, ...selection }: Selection & { maxSteps?: number },
): FoundRing[] {
  const search = { best: new BestRings(selection), stepsLeft: maxSteps };
  const starts = startsOf(ownAds);
  const bySize = [findSwaps, findRingsOfThree, findRingsOfFour];
  for (const find of bySize.slice((selection.after?.size ?? 2) - 2)) {
    for (const start of starts) find(search, start);
    if (search.best.isFull) break;
  }
  return search.best.rings;
}

function startsOf(ownAds: GraphAd[]): Start[] {
  const alike = [...Map.groupBy(ownAds, (ad) => ad.wants).values()].flatMap((ads) => [
    ...Map.groupBy(ads, (ad) => `${ad.lat} ${ad.lng} ${ad.meets} ${ad.posts}`).values(),
  ]);
  return alike.flatMap((ads) => {
    const [origin] = ads;
    if (!origin) return [];
    const firsts: Hop[] = [];
    for (const slot of origin.wants) {
      for (const ad of slot.offeredBy) {
        const km = handoverKm(origin, ad);
        if (km !== IMPOSSIBLE) firsts.push({ ad, km });
      }
    }
    if (firsts.length === 0) return [];
    return { own: byOffer(ads, (ad) => ad), origin, firsts: firsts.sort(byKm) };
  });
}

function findSwaps(search: Search, start: Start) {
  for (const first of start.firsts) {
    if (isOutOfReach(search, first)) return;
    for (const slot of first.ad.wants) {
      for (const own of start.own.get(slot) ?? NOTHING) {
        search.best.consider([own, first.ad], 2 * first.km);
      }
    }
  }
}

function findRingsOfThree(search: Search, start: Start) {
  const closings = closingsOf(start);
  if (closings.size === 0) return;
  for (const first of start.firsts) {
    if (isOutOfReach(search, first)) return;
    if (!joinsRings(first.ad)) continue;
    for (const { closing, km } of waysBack(search, first.ad, closings)) {
      search.best.consider([closing.own, closing.ad, first.ad], first.km + km);
    }
  }
}

function findRingsOfFour(search: Search, start: Start) {
  const closings = closingsOf(start);
  const firsts = start.firsts.filter((first) => joinsRings(first.ad));
  const middles = middlesOf(start.origin, firsts, closings);
  if (middles.size === 0) return;
  for (const first of firsts) {
    if (isOutOfReach(search, first)) return;
    for (const slot of first.ad.wants) {
      for (const middle of middles.get(slot) ?? NOTHING) {
        if (isOutOfReach(search, middle)) break;
        search.stepsLeft--;
        const acrossKm = handoverKm(first.ad, middle.ad);
        if (acrossKm === IMPOSSIBLE) continue;
        middle.waysBack ??= waysBack(search, middle.ad, closings);
        for (const { closing, km } of middle.waysBack) {
          const totalKm = first.km + acrossKm + km;
          if (totalKm > search.best.maxKm || search.stepsLeft-- <= 0) break;
          search.best.consider([closing.own, closing.ad, middle.ad, first.ad], totalKm);
        }
      }
    }
  }
}

/** The ways from an ad to the member through one more ad, shortest first. */
function waysBack(search: Search, from: GraphAd, closings: Map<Slot, Closing[]>) {
  const ways = [];
  for (const slot of from.wants) {
    for (const closing of closings.get(slot) ?? NOTHING) {
      if (isOutOfReach(search, closing)) break;
      search.stepsLeft--;
      const km = handoverKm(from, closing.ad);
      if (km !== IMPOSSIBLE) ways.push({ closing, km: km + closing.km });
    }
  }
  return ways.sort(byKm);
}

function closingsOf(start: Start) {
  if (start.closings) return start.closings;
  const closings: Closing[] = [];
  for (const [slot, ads] of start.own) {
    for (const own of ads.filter(joinsRings)) {
      for (const ad of slot.wantedBy) {
        const km = joinsRings(ad) ? handoverKm(own, ad) : IMPOSSIBLE;
        if (km !== IMPOSSIBLE) closings.push({ ad, km, own });
      }
    }
  }
  return (start.closings = byOffer(closings.sort(byKm), (closing) => closing.ad));
}

/** Ads that a first one's seller wants and whose own seller wants a closing one. */
function middlesOf(origin: GraphAd, firsts: Hop[], closings: Map<Slot, Closing[]>) {
  if (closings.size === 0) return new Map<Slot, Middle[]>();
  const wanted = new Set<Slot>();
  for (const first of firsts) for (const slot of first.ad.wants) wanted.add(slot);

  // Popular games make one side huge, and then the other is usually small.
  const ahead = [...wanted].map((slot) => slot.offeredBy);
  const behind = [...closings.keys()].map((slot) => slot.wantedBy);
  const size = (lists: GraphAd[][]) => lists.reduce((sum, list) => sum + list.length, 0);

  const middles = new Map<GraphAd, Middle>();
  for (const list of size(ahead) < size(behind) ? ahead : behind) {
    for (const ad of list) {
      const fits =
        joinsRings(ad) &&
        ad.offers.some((slot) => wanted.has(slot)) &&
        !middles.has(ad) &&
        ad.wants.some((slot) => closings.has(slot));
      if (fits) middles.set(ad, { ad, km: distanceKm(origin, ad), waysBack: undefined });
    }
  }
  return byOffer([...middles.values()].sort(byKm), (middle) => middle.ad);
}

function byOffer<Item>(items: Item[], adOf: (item: Item) => GraphAd) {
  const groups = new Map<Slot, Item[]>();
  for (const item of items) {
    for (const slot of adOf(item).offers) {
      const group = groups.get(slot);
      if (group) group.push(item);
      else groups.set(slot, [item]);
    }
  }
  return groups;
}
