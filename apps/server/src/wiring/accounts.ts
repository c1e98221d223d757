import type { JWK } from 'jose';
import * as z from 'zod';
import { createBuiltIn, generateSigningKey } from '../adapters/identity/built-in.ts';
import { cognitoSettings, createCognito } from '../adapters/identity/cognito.ts';
import { accountsRoutes } from '../features/accounts/accounts.routes.ts';
import { createAccountsService } from '../features/accounts/accounts.service.ts';
import { createAuthenticator } from '../features/accounts/authenticate.ts';
import { createBlocksService } from '../features/accounts/blocks.service.ts';
import { createProfileService } from '../features/accounts/profile.service.ts';
import {
  createRightsService,
  deleteProviderUserJob,
  purgeJob,
} from '../features/accounts/rights.service.ts';
import { siteConfigRoutes } from '../features/accounts/site-config.routes.ts';
import { sitePagesRoutes } from '../features/accounts/site-pages.routes.ts';
import { createCodeMail, type CodeMail } from '../features/sign-in/code-mail.ts';
import { createSignInTokens } from '../features/sign-in/sign-in-tokens.ts';
import { signInRoutes } from '../features/sign-in/sign-in.routes.ts';
import { createSignInService } from '../features/sign-in/sign-in.service.ts';
import { createDigests, type Digests } from '../platform/digests.ts';
import { loadSecret } from '../platform/secrets.ts';
import { readSettings } from '../platform/settings.ts';
import type { WithCatalogue } from './catalogue.ts';

export type WithAccounts = Awaited<ReturnType<typeof wireAccounts>>;

const builtInSettings = z.object({
  SIGN_IN_CODES_PER_HOUR: z.coerce.number().int().positive().optional(),
});

const pagesSettings = z.object({ LEGAL_PAGES_DIR: z.string().optional() });

async function wireSignIn(site: WithCatalogue, codeMail: CodeMail, digests: Digests) {
  const { db, clock, env, config } = site;
  const privateKey = JSON.parse(await loadSecret(db, 'sign-in-key', generateSigningKey)) as JWK;
  const tokens = createSignInTokens({ db, clock, digests, privateKey });
  // Also under Cognito, since it still holds the users of the time before the move.
  const signIn = createSignInService({ db, clock, digests, tokens });

  if (env.COGNITO_USER_POOL_ID || env.COGNITO_CLIENT_ID) {
    const provider = createCognito(readSettings(cognitoSettings, env), clock);
    site.allowOrigin(provider.endpoint);
    return { signIn, provider };
  }
  // An operator who raises the general limit has many people behind one address.
  const codesPerClient =
    readSettings(builtInSettings, env).SIGN_IN_CODES_PER_HOUR ??
    Math.max(120, Math.ceil(config.requestsPerMinute / 5));
  signInRoutes(site, { signIn, codeMail, privateKey, codesPerClient });
  return { signIn, provider: createBuiltIn(privateKey) };
}

export async function wireAccounts(site: WithCatalogue) {
  const { api, jobs, mail, mailBlocks, places } = site;
  const digests = createDigests(await loadSecret(site.db, 'one-time-codes'));
  const codeMail = createCodeMail(site, { mail, mailBlocks });
  const { signIn, provider } = await wireSignIn(site, codeMail, digests);

  const accounts = createAccountsService(site);
  const profile = createProfileService(site, { places, codeMail, digests });
  const blocks = createBlocksService(site, accounts);
  const rights = createRightsService(site, { accounts, profile, signIn, provider });

  api.authenticateWith(createAuthenticator(site, provider));
  accountsRoutes(api, { profile, blocks, rights });
  siteConfigRoutes(site, { provider, push: site.push.enabled });
  await sitePagesRoutes(site, readSettings(pagesSettings, site.env).LEGAL_PAGES_DIR);
  site.checks.add('Sign-in', () => provider.check());

  jobs.work(deleteProviderUserJob, ({ memberId }) => rights.deleteProviderUser(memberId));
  jobs.work(purgeJob, ({ memberId }) => rights.purge(memberId));
  jobs.schedule('accounts.sweep', '17 * * * *', async () => {
    await signIn.sweep();
    await profile.sweep();
    await rights.enqueueDuePurges();
  });

  return { ...site, accounts, rights };
}
