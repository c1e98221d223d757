import { LRUCache } from 'lru-cache';
import { HOUR } from '../../adapters/clock.ts';
import type { Platform } from '../../platform/platform.ts';
import { markup, type Markup } from '../mail/markup.ts';
import { adsBetween, firstAdOfEachSitemap, gamesWithAds } from './sharing.queries.ts';

const CACHE_BYTES = 16 * 1024 * 1024;

const document = (root: 'urlset' | 'sitemapindex', entries: Markup[]) =>
  markup`<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${entries}</${root}>`.source;

export type Sitemaps = ReturnType<typeof createSitemaps>;

export function createSitemaps({ db, config: { publicUrl }, clock }: Platform) {
  // Each takes a scan of many ads, and crawlers come in crowds.
  const cache = new LRUCache<string, string, () => Promise<string>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (xml) => xml.length,
    ttl: HOUR,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: write }) => write(),
  });
  const cached = (key: string, write: () => Promise<string>) =>
    cache.forceFetch(key, { context: write });

  const index = () =>
    cached('index', async () => {
      const firsts = await firstAdOfEachSitemap(db);
      const names = ['games', ...firsts.map((first, at) => `ads_${first}_${firsts[at + 1] ?? ''}`)];
      const entry = (name: string) =>
        markup`<sitemap><loc>${publicUrl}/sitemap-${name}.xml</loc></sitemap>`;
      return document('sitemapindex', names.map(entry));
    });

  return {
    index,

    games: () =>
      cached('games', async () => {
        const paths = ['/', ...(await gamesWithAds(db)).map(({ id }) => `/games/${id}`)];
        return document(
          'urlset',
          paths.map((path) => markup`<url><loc>${publicUrl + path}</loc></url>`),
        );
      }),

    ads: (from: string, before: string | undefined) =>
      cached(`${from}_${before}`, async () => {
        const entries = (await adsBetween(db, from, before)).map(
          ({ id, updated_at }) =>
            markup`<url><loc>${publicUrl}/ads/${id}</loc><lastmod>${updated_at.toISOString()}</lastmod></url>`,
        );
        return document('urlset', entries);
      }),
  };
}
