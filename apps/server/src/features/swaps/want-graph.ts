/** What a swap needs to know about an active ad. */
export interface Listing {
  id: string;
  sellerId: string;
  gameId: string;
  platformId: string;
  lat: number;
  lng: number;
  /** How far the seller travels. */
  maxKm: number;
  meets: boolean;
  posts: boolean;
  /** What the seller asks for on top of a game; negative if they offer to pay. */
  topUpCents: number;
  valueCents: number | null;
}

export interface Want {
  gameId: string;
  /** Null for any platform. */
  platformId: string | null;
}

/** One thing that can be wanted: a game on one platform, or on any. */
export interface Slot {
  offeredBy: GraphAd[];
  wantedBy: GraphAd[];
}

export interface GraphAd extends Listing {
  offers: Slot[];
  wants: Slot[];
}

export interface SellerAd {
  listing: Listing;
  /** Ads that share a list should share the array, which is then kept once. */
  wants: Want[];
}

/**
 * Who would give what for what. An ad points to games, not to other ads, so the graph grows with
 * the wishes and not with their matches.
 */
export class WantGraph {
  readonly #slots = new Map<string, Slot>();
  readonly #sellers = new Map<string, GraphAd[]>();

  adsOf(sellerId: string): GraphAd[] {
    return this.#sellers.get(sellerId) ?? [];
  }

  /** Replaces everything that is known about one seller. */
  setSeller(sellerId: string, ads: SellerAd[]) {
    this.#removeSeller(sellerId);
    const added = this.resolve(ads.filter(({ wants }) => wants.length > 0));
    if (added.length > 0) this.#sellers.set(sellerId, added);
    for (const ad of added) {
      for (const slot of ad.offers) slot.offeredBy.push(ad);
      for (const slot of ad.wants) slot.wantedBy.push(ad);
    }
  }

  /** Ads that a search can start from, without others being able to find them. */
  resolve(ads: SellerAd[]): GraphAd[] {
    const lists = new Map<Want[], Slot[]>();
    return ads.map(({ listing, wants }) => {
      const slots = lists.get(wants) ?? this.#slotsOf(wants);
      lists.set(wants, slots);
      return this.#toGraphAd(listing, slots);
    });
  }

  /** No ad fills two of the slots returned, so no ring is found twice. */
  #slotsOf(wants: Want[]): Slot[] {
    const onAnyPlatform = new Set(wants.filter((want) => !want.platformId).map((w) => w.gameId));
    const slots = wants.map(({ gameId, platformId }) =>
      this.#slot(gameId, onAnyPlatform.has(gameId) ? null : platformId),
    );
    return [...new Set(slots)];
  }

  #toGraphAd(listing: Listing, wants: Slot[]): GraphAd {
    const { id, sellerId, gameId, platformId, lat, lng, maxKm, meets, posts } = listing;
    // Spelled out because spread copies get a slower layout, which the search's loops feel.
    return {
      id,
      sellerId,
      gameId,
      platformId,
      lat,
      lng,
      maxKm,
      meets,
      posts,
      topUpCents: listing.topUpCents,
      valueCents: listing.valueCents,
      offers: [this.#slot(gameId, null), this.#slot(gameId, platformId)],
      wants,
    };
  }

  #removeSeller(sellerId: string) {
    const ads = this.adsOf(sellerId);
    const gone = new Set(ads);
    const stays = (ad: GraphAd) => !gone.has(ad);
    for (const slot of new Set(ads.flatMap((ad) => ad.offers))) {
      slot.offeredBy = slot.offeredBy.filter(stays);
    }
    for (const slot of new Set(ads.flatMap((ad) => ad.wants))) {
      slot.wantedBy = slot.wantedBy.filter(stays);
    }
    this.#sellers.delete(sellerId);
  }

  #slot(gameId: string, platformId: string | null): Slot {
    const key = `${platformId ?? ''} ${gameId}`;
    let slot = this.#slots.get(key);
    if (!slot) this.#slots.set(key, (slot = { offeredBy: [], wantedBy: [] }));
    return slot;
  }
}
