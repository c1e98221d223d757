import { id } from '@swapshelf/contracts/fields';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Platform } from '../../platform/platform.ts';
import type { Sitemaps } from './sitemaps.service.ts';

const sitemapRange = z.tuple([id, id.or(z.literal(''))]);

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
