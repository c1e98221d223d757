import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { id } from '@swapshelf/contracts/fields';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Platform } from '../../platform/platform.ts';
import { webAppPath } from '../../platform/resources.ts';
import { preferredLocale } from '../../platform/translate.ts';
import { withPreview } from './page-head.ts';
import type { Previews } from './previews.service.ts';
import type { Sitemaps } from './sitemaps.service.ts';

const sitemapRange = z.tuple([id, id.or(z.literal(''))]);

export function pageRoutes({ server }: Platform, previews: Previews) {
  for (const [path, find] of [
    ['/ads/:id', previews.ofAd],
    ['/games/:id', previews.ofGame],
  ] as const) {
    server.get<{ Params: { id: string } }>(path, async ({ params, headers }, reply) => {
      const [page, preview] = await Promise.all([
        readFile(join(webAppPath, 'index.html'), 'utf8'),
        find(params.id, preferredLocale(headers['accept-language'])),
      ]);
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
      // Crawlers drop the address, while people get the app, which offers other ads of the game.
      return preview ? withPreview(page, preview) : reply.code(404).send(page);
    });
  }
}

export function crawlerRoutes({ server, config }: Platform, sitemaps: Sitemaps) {
  const xml = async (reply: FastifyReply, content: Promise<string>) =>
    reply.type('application/xml; charset=utf-8').send(await content);

  server.get('/robots.txt', async () =>
    ['User-agent: *', 'Disallow: /mail/', `Sitemap: ${config.publicUrl}/sitemap.xml`, ''].join(
      '\n',
    ),
  );
  server.get('/sitemap.xml', (_request, reply) => xml(reply, sitemaps.index()));
  server.get('/sitemap-games.xml', (_request, reply) => xml(reply, sitemaps.games()));
  server.get<{ Params: { range: string } }>('/sitemap-ads_:range.xml', ({ params }, reply) => {
    const [from, before] = sitemapRange.parse(params.range.split('_'));
    return xml(reply, sitemaps.ads(from, before || undefined));
  });
}
