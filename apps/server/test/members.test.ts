import { expect, test } from 'vitest';
import { signInClient } from './members.ts';

// Making the client sends nothing to the provider, so no request can leave even without the guard.
const siteNaming = (endpoint) => ({
  url: 'http://127.0.0.1',
  visitor: { get: async () => ({ status: 200, body: { identity: { endpoint } } }) },
});

test('tests sign in only at a provider on loopback', async () => {
  await expect(signInClient(siteNaming('http://localhost:8080/identity/'))).resolves.toBeDefined();
  await expect(signInClient(siteNaming('https://localhost.invalid/'))).rejects.toThrow('loopback');
});
