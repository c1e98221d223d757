import type { Ad } from './ads.ts';
import type { BrowsePage } from './browse.ts';
import type { Received } from './endpoint.ts';
import type { getConfig } from './site-config.ts';

/** The id of the JSON data block in the web app's page. */
export const SERVED_REPLIES_ID = 'served-replies';

/** What the API would tell a visitor, sent with the page so that its first screen need not ask. */
export interface ServedReplies {
  config?: Received<typeof getConfig, 'response'>;
  newest?: BrowsePage;
  ad?: Ad;
}
