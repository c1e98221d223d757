import { createSignInClient } from '@swapshelf/contracts/sign-in';
import type { SiteConfig } from '@swapshelf/contracts/site-config';
import ky from 'ky';
import { i18n } from '../i18n/i18n';

const TIMEOUT_MS = 10_000;

export type Provider = SiteConfig['identity'];

/** Cognito or the site's built-in provider. The app cannot tell which. */
export const providerAt = ({ endpoint, clientId }: Provider) =>
  createSignInClient(clientId, ({ headers, body }) =>
    ky.post(endpoint, {
      headers: { ...headers, 'accept-language': i18n.language },
      body,
      timeout: TIMEOUT_MS,
      throwHttpErrors: false,
    }),
  );
