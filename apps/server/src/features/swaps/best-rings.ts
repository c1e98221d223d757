import { compareRanks, ringKey, valueGap, type Rank } from './ring-rules.ts';
import type { GraphAd } from './want-graph.ts';

export interface FoundRing extends Rank {
  /** Starts with the member's own ad. */
  ads: GraphAd[];
}

export interface Selection {
  limit: number;
  after?: Rank;
  isBlocked?: (a: string, b: string) => boolean;
  /** Keys of rings to leave out. */
  skip?: ReadonlySet<string>;
}

/** The best rings seen so far. Its `maxKm` tells the search what is no longer worth trying. */
export class BestRings {
  readonly rings: FoundRing[] = [];
  maxKm = Infinity;
  readonly #selection: Selection;

  constructor(selection: Selection) {
    this.#selection = selection;
  }

  get isFull() {
    return this.rings.length >= this.#selection.limit;
  }

  /** Rings must arrive by size, and none of a larger size once it is full. */
  consider(ads: GraphAd[], km: number) {
    const { limit, after, skip } = this.#selection;
    if (km > this.maxKm || (after?.size === ads.length && km < after.km)) return;
    if (!this.#getAlong(ads)) return;

    const key = ringKey(ads.map((ad) => ad.id));
    const ring = { ads, size: ads.length, km, gap: valueGap(ads), key };
    if (skip?.has(key) || (after && compareRanks(ring, after) <= 0)) return;

    const place = this.rings.findLastIndex((other) => compareRanks(other, ring) < 0) + 1;
    this.rings.splice(place, 0, ring);
    if (this.rings.length > limit) this.rings.pop();
    if (this.isFull) this.maxKm = this.rings.at(-1)?.km ?? Infinity;
  }

  #getAlong(ads: GraphAd[]) {
    const { isBlocked } = this.#selection;
    return ads.every(({ sellerId: a }, at) =>
      ads.slice(at + 1).every(({ sellerId: b }) => a !== b && !isBlocked?.(a, b)),
    );
  }
}
