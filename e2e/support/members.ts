import { ok } from '../../apps/server/test/client.ts';
import { lastCode, newAddress, signUp } from '../../apps/server/test/members.ts';

/** Puts a member's session into the page's browser, as the app stores it. Open a path afterwards. */
export async function actAs(page, site, member) {
  const { identity } = await ok(site.visitor.get('/config'));
  const { role } = await ok(member.get('/me'));
  const { idToken, refreshToken, expiresInSeconds } = member.tokens;
  const session = {
    provider: identity,
    idToken,
    refreshToken,
    expiresAt: Date.now() + expiresInSeconds * 1000,
    member: { memberId: member.id, isModerator: role === 'moderator' },
  };
  // The browser now rotates this refresh token, so the API client signs in anew when it must.
  member.tokens.refreshToken = undefined;

  await page.goto(`${site.url}/legal/contact`);
  await page.evaluate(
    (entries) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('keyval-store');
        opening.onerror = reject;
        opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('keyval', 'readwrite');
          writing.objectStore('keyval').delete('queries');
          for (const [key, value] of entries) writing.objectStore('keyval').put(value, key);
          writing.oncomplete = () => resolve(opening.result.close());
        };
      }),
    Object.entries({ session: JSON.stringify(session), 'last-member': member.id }),
  );
  return member;
}

/** Makes a member through the API and signs the page in as them. Gives their API client. */
export const signedIn = async (page, site, profile = {}) =>
  actAs(page, site, await signUp(site, profile));

/** Fills in the sign-in screen, which must be showing. A newcomer needs a `displayName`. */
export async function signInThroughScreen(page, site, { email = newAddress(), displayName } = {}) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code', exact: true });
  await codeField.waitFor();
  await codeField.fill(await lastCode(site, email));
  await codeField.press('Enter');
  if (displayName) {
    await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
    await page.getByRole('button', { name: 'Accept and continue' }).click();
  }
  return email;
}
