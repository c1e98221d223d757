import { expect } from '@playwright/test';

/** Chooses a game in the open Game picker. `platform` is a short name such as "PS5". */
export async function pickGame(page, title, platform?) {
  const field = page.getByRole('textbox', { name: 'Game title' });
  await field.fill(title);
  await page.getByText(`add “${title}”`).waitFor();
  const chip = page
    .getByRole('group', { name: title, exact: true })
    .getByRole('button', { name: platform ?? '-', exact: true });
  const row = page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }), hasText: platform, visible: true });
  await chip.or(row).first().click();
  await expect(field).toBeHidden();
}

/** Fills in the place field, and waits until it has recognised the place. */
export async function enterPlace(page, typed, country?) {
  if (country) {
    await page.getByRole('button', { name: /^Country/ }).click();
    await page.getByRole('radio', { name: country }).click();
  }
  const field = page.getByRole('textbox', { name: 'Postcode or town' });
  await field.fill(typed);
  await expect(field).toHaveAccessibleDescription(new RegExp(`^${typed}`));
}
