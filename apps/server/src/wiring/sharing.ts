import { appLinkRoutes } from '../features/sharing/app-links.routes.ts';
import { createPreviews } from '../features/sharing/previews.service.ts';
import { crawlerRoutes } from '../features/sharing/crawlers.routes.ts';
import { pageRoutes } from '../features/sharing/pages.routes.ts';
import { createSitemaps } from '../features/sharing/sitemaps.service.ts';
import type { WithSwaps } from './swaps.ts';

export function wireSharing(site: WithSwaps) {
  pageRoutes(site, createPreviews(site));
  crawlerRoutes(site, createSitemaps(site));
  appLinkRoutes(site);
}
