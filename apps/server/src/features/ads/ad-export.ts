import { csvEuros, toCsv } from '../../platform/csv.ts';
import type { Db } from '../../platform/db/database.ts';
import type { CatalogueService } from '../catalogue/catalogue.service.ts';
import { adsOfSeller } from './ads.queries.ts';
import type { AdRecord } from './ads.tables.ts';

type TitledAd = AdRecord & { title: string | null; exchangeTitle: string | null };

const yesNo = (value: boolean | null) => (value === null ? null : value ? 'yes' : 'no');
const day = (date: Date) => date.toISOString().slice(0, 10);

// The first four are those of a shelf file, so that an export can be imported there.
const columns: Record<string, (ad: TitledAd) => string | number | null> = {
  title: (ad) => ad.title,
  platform: (ad) => ad.platformId,
  condition: (ad) => ad.condition,
  edition: (ad) => ad.edition,
  region: (ad) => ad.region,
  box: (ad) => yesNo(ad.boxIncluded),
  manual: (ad) => yesNo(ad.manualIncluded),
  status: (ad) => ad.status,
  priceMode: (ad) => ad.priceMode,
  price: (ad) => csvEuros(ad.priceCents),
  minOffer: (ad) => csvEuros(ad.minOfferCents),
  exchange: (ad) => ad.exchangeMode,
  exchangeFor: (ad) => ad.exchangeTitle,
  exchangeOn: (ad) => ad.exchangePlatformId,
  topUp: (ad) => csvEuros(ad.topUpAmountCents),
  topUpPayer: (ad) => ad.topUpPayer,
  inPerson: (ad) => yesNo(ad.inPerson),
  deliveryCost: (ad) => csvEuros(ad.deliveryCostCents),
  town: (ad) => ad.town,
  description: (ad) => ad.description,
  posted: (ad) => day(ad.createdAt),
  id: (ad) => ad.id,
};

export function createAdExport({ db, catalogue }: { db: Db; catalogue: CatalogueService }) {
  /** Deleted ads too: they are still stored, since offers refer to them. */
  async function everythingOf(sellerId: string): Promise<TitledAd[]> {
    const ads = await adsOfSeller(db, sellerId);
    const gameIds = new Set(ads.flatMap((ad) => [ad.gameId, ad.exchangeGameId ?? ad.gameId]));
    const games = await catalogue.summaries(db, [...gameIds]);
    const titleOf = (gameId: string | null) => games.get(gameId ?? '')?.title ?? null;
    return ads.map((ad) => ({
      ...ad,
      title: titleOf(ad.gameId),
      exchangeTitle: titleOf(ad.exchangeGameId),
    }));
  }

  return {
    everythingOf,

    async spreadsheetOf(sellerId: string) {
      const ads = (await everythingOf(sellerId)).filter((ad) => ad.status !== 'deleted');
      const rows = ads.map((ad) => Object.values(columns).map((cell) => cell(ad)));
      return toCsv(Object.keys(columns), rows);
    },
  };
}
export type AdExport = ReturnType<typeof createAdExport>;
