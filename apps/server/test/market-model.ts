const LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * The rules of offers and deals in memory, written apart from the server and from the lifecycle
 * table. Each action returns whether it is allowed, and changes nothing when it is not.
 */
export class MarketModel {
  now = 0;
  ads = [];
  offers = [];

  statusOf = (offer) =>
    offer.status === 'pending' && this.now - offer.madeAt >= LIFETIME_MS ? 'expired' : offer.status;

  dealOn = (ad) =>
    this.offers.find((offer) => offer.deal === 'open' && [offer.ad, offer.linked].includes(ad));

  isListedOrPaused = (ad) => ['active', 'paused'].includes(ad.status);

  publish(seller) {
    this.ads.push({ seller, status: 'active' });
    return true;
  }

  offer(buyer, ad, linked?) {
    const hasOne = this.offers.some(
      (each) =>
        each.ad === ad &&
        each.buyer === buyer &&
        ['pending', 'accepted'].includes(this.statusOf(each)),
    );
    if (ad.status !== 'active' || ad.seller === buyer || hasOne) return false;
    if (linked && (linked.seller !== buyer || linked.status !== 'active' || this.dealOn(linked)))
      return false;
    this.offers.push({
      ad,
      linked,
      buyer,
      author: buyer,
      status: 'pending',
      madeAt: this.now,
      deal: null,
      raters: [],
    });
    return true;
  }

  isParty = (member, offer) => [offer.buyer, offer.ad.seller].includes(member);

  mayAnswer = (member, offer) =>
    this.isParty(member, offer) && offer.author !== member && this.statusOf(offer) === 'pending';

  accept(member, offer) {
    const ads = [offer.ad, offer.linked ?? offer.ad];
    if (!this.mayAnswer(member, offer) || ads.some(this.dealOn)) return false;
    Object.assign(offer, { status: 'accepted', deal: 'open' });
    return true;
  }

  decline(member, offer) {
    if (!this.mayAnswer(member, offer)) return false;
    offer.status = 'declined';
    return true;
  }

  counter(member, offer) {
    if (!this.mayAnswer(member, offer) || offer.ad.status !== 'active') return false;
    this.offers.push({ ...offer, author: member, madeAt: this.now, raters: [] });
    offer.status = 'countered';
    return true;
  }

  withdraw(member, offer) {
    if (offer.author !== member || this.statusOf(offer) !== 'pending') return false;
    offer.status = 'withdrawn';
    return true;
  }

  cancel(member, offer) {
    if (!this.isParty(member, offer) || offer.deal !== 'open') return false;
    Object.assign(offer, { status: 'cancelled', deal: 'cancelled' });
    return true;
  }

  rate(member, offer) {
    if (!this.isParty(member, offer) || offer.deal !== 'completed' || offer.raters.includes(member))
      return false;
    offer.raters.push(member);
    return true;
  }

  sellTo(member, offer) {
    if (offer.ad.seller !== member || offer.deal !== 'open') return false;
    offer.deal = 'completed';
    for (const ad of [offer.ad, offer.linked ?? offer.ad]) this.#close(ad, 'sold');
    return true;
  }

  sellElsewhere(member, ad) {
    if (ad.seller !== member || !this.isListedOrPaused(ad)) return false;
    this.#close(ad, 'sold');
    return true;
  }

  delete(member, ad) {
    if (ad.seller !== member || ad.status === 'deleted') return false;
    this.#close(ad, 'deleted');
    return true;
  }

  pause = (member, ad) => this.#move(member, ad, 'active', 'paused');
  resume = (member, ad) => this.#move(member, ad, 'paused', 'active');

  changeCondition(member, ad) {
    if (ad.seller !== member || !this.isListedOrPaused(ad) || this.dealOn(ad)) return false;
    ad.isWorn = !ad.isWorn;
    this.#declinePending(ad);
    return true;
  }

  #move(member, ad, from, to) {
    if (ad.seller !== member || ad.status !== from) return false;
    ad.status = to;
    return true;
  }

  #close(ad, status) {
    ad.status = status;
    const reservation = this.dealOn(ad);
    if (reservation) this.cancel(ad.seller, reservation);
    this.#declinePending(ad);
  }

  #declinePending(ad) {
    for (const offer of this.offers) {
      const isAffected =
        [offer.ad, offer.linked].includes(ad) && this.statusOf(offer) === 'pending';
      if (isAffected) offer.status = 'declined';
    }
  }
}
