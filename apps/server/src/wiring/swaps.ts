import { startSwapDemo } from '@swapshelf/contracts/swaps';
import { wireDemoSwaps } from '../demo/demo-swaps.ts';
import { deleteVotes, moveVotesToGame, votesWhere } from '../features/barcodes/barcodes.queries.ts';
import { barcodeRoutes } from '../features/barcodes/barcodes.routes.ts';
import { createBarcodesService } from '../features/barcodes/barcodes.service.ts';
import { priceRoutes } from '../features/prices/prices.routes.ts';
import { createPricesService } from '../features/prices/prices.service.ts';
import { createShelfImport } from '../features/shelf/shelf-import.ts';
import { deleteItems, moveItemsToGame } from '../features/shelf/shelf.queries.ts';
import { shelfRoutes } from '../features/shelf/shelf.routes.ts';
import { createShelfService } from '../features/shelf/shelf.service.ts';
import { forgetMember } from '../features/swaps/announcements.queries.ts';
import {
  deleteSettings,
  recordChange,
  recordChangeOfAllWanting,
  searchContext,
} from '../features/swaps/market.queries.ts';
import { createMarket } from '../features/swaps/market.ts';
import { createMatchDigest } from '../features/swaps/match-digest.ts';
import { createProposalEndings } from '../features/swaps/proposal-endings.ts';
import { moveLegsToGame } from '../features/swaps/proposals.queries.ts';
import { createProposalsService } from '../features/swaps/proposals.service.ts';
import { swapJobs } from '../features/swaps/swaps.jobs.ts';
import { swapRoutes } from '../features/swaps/swaps.routes.ts';
import { createSwapsService } from '../features/swaps/swaps.service.ts';
import { wantsACopyOf } from '../features/swaps/wants.queries.ts';
import { notFound } from '../platform/problem.ts';
import type { WithCuration } from './curation.ts';

function wireShelf(site: WithCuration) {
  const { accounts, ads, catalogue } = site;
  const shelf = createShelfService(site);
  shelfRoutes(site.api, shelf, createShelfImport(site));
  site.search.useShelf(wantsACopyOf);

  ads.hooks.changed.add(async (trx, { after: { sellerId, gameId, platformId }, reason }) => {
    if (reason !== 'sold') return;
    await deleteItems(trx, sellerId, { game_id: gameId, platform_id: platformId });
  });
  accounts.hooks.purging.add((trx, { memberId }) => deleteItems(trx, memberId));
  accounts.hooks.exporting.add(async ({ memberId }) => ({
    shelf: await shelf.everything(memberId),
  }));
  catalogue.hooks.merging.add((trx, { fromId, intoId }) => moveItemsToGame(trx, fromId, intoId));
}

function wireBarcodes(site: WithCuration) {
  const { db, accounts, catalogue } = site;
  barcodeRoutes(site.api, createBarcodesService(site));

  // At once, so that a suspended member's word teaches nothing.
  accounts.hooks.closed.add((trx, { memberId }) => deleteVotes(trx, { member_id: memberId }));
  accounts.hooks.exporting.add(async ({ memberId }) => ({
    barcodeSuggestions: await votesWhere(db, { member_id: memberId }),
  }));
  catalogue.hooks.merging.add(async (trx, { fromId, intoId }) => {
    await moveVotesToGame(trx, fromId, intoId);
  });
}

function wireRings(site: WithCuration) {
  const { api, db, clock, accounts, ads, alerts, catalogue, deals } = site;
  const market = createMarket(site);
  const swaps = createSwapsService({ ...site, market });
  const endings = createProposalEndings(site);
  const proposals = createProposalsService({ ...site, endings });
  swapRoutes(api, swaps, proposals);
  const digest = createMatchDigest({ ...site, swaps });
  swapJobs({ ...site, market, digest, endings });
  alerts.hooks.digesting.add(digest.section);

  const setUpDemo = site.config.demo ? wireDemoSwaps(site, proposals) : undefined;
  api.route(startSwapDemo, ({ viewer }) => setUpDemo?.(viewer.id) ?? Promise.reject(notFound()));

  ads.hooks.changed.add(async (trx, change) => {
    const { before, after } = change;
    if (after.exchangeMode === 'off' && (before?.exchangeMode ?? 'off') === 'off') return;
    await recordChange(trx, after.sellerId, clock.now());
    await endings.adChanged(trx, change);
  });
  alerts.hooks.wishlistChanged.add(async (trx, { memberId }) => {
    await recordChange(trx, memberId, clock.now());
  });
  deals.hooks.ended.add(endings.dealEnded);

  // Closing an account takes its ads away, and that ends its proposals.
  accounts.hooks.blocked.add((trx, { blockerId, blockedId }) =>
    proposals.separate(trx, blockerId, blockedId),
  );
  accounts.hooks.purging.add(async (trx, { memberId }) => {
    await deleteSettings(trx, memberId);
    await forgetMember(trx, memberId);
  });
  accounts.hooks.exporting.add(async ({ memberId }) => ({
    swapDistanceKm: (await searchContext(db, memberId)).maxKm,
    swaps: await proposals.exported(memberId),
  }));
  catalogue.hooks.merging.add(async (trx, { fromId, intoId }) => {
    await moveLegsToGame(trx, fromId, intoId);
    await recordChangeOfAllWanting(trx, intoId, clock.now());
  });
}

export type WithSwaps = Awaited<ReturnType<typeof wireSwaps>>;

export async function wireSwaps(site: WithCuration) {
  wireShelf(site);
  wireBarcodes(site);
  wireRings(site);
  const prices = createPricesService(site);
  priceRoutes(site.api, prices);
  return { ...site, prices };
}
