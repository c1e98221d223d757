import { getConfig } from '@swapshelf/contracts/site-config';
import type { IdentityProvider } from '../../adapters/identity/identity.ts';
import type { Platform } from '../../platform/platform.ts';

export function siteConfigRoutes(
  { api, config }: Platform,
  { provider, push }: { provider: IdentityProvider; push: boolean },
) {
  api.route(getConfig, ({ request }) => {
    // Without a public address, a phone on the local network reaches us by a name we do not know.
    const asked = config.isPublic ? null : URL.parse(`${request.protocol}://${request.host}`);
    const endpoint = new URL(provider.endpoint, asked?.origin ?? config.publicUrl).href;
    const { publicUrl, demo, devInbox } = config;
    return { identity: { endpoint, clientId: provider.clientId }, publicUrl, demo, devInbox, push };
  });
}
