import {
  calculateJwkThumbprint,
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  type JWK,
} from 'jose';
import type { IdentityProvider } from './identity.ts';

// Not the site's address: tokens must hold on every process and after a move to another domain.
export const ISSUER = 'urn:swapshelf:sign-in';
export const CLIENT_ID = 'swapshelf';
export const ENDPOINT = '/identity';

/** A private key as a JSON Web Key, in text. */
export async function generateSigningKey() {
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const jwk = await exportJWK(privateKey);
  return JSON.stringify({ ...jwk, kid: await calculateJwkThumbprint(jwk) });
}

export const publicKeySet = ({ kty, n, e, kid }: JWK) => ({
  keys: [{ kty, n, e, kid, alg: 'RS256', use: 'sig' }],
});

export const createBuiltIn = (privateKey: JWK): IdentityProvider => ({
  id: ISSUER,
  endpoint: `${ENDPOINT}/`,
  clientId: CLIENT_ID,
  issuers: new Map([[ISSUER, createLocalJWKSet(publicKeySet(privateKey))]]),
  check: () => Promise.resolve('built in, with codes sent by the site’s own mailer'),
});
