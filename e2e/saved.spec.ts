import { expectNoSeriousAxeViolations } from './support/accessibility';
import { createLiveListing } from './support/listings';
import { expect, test } from './support/test';
import { registerUser } from './support/users';

test('a student saves two rooms and compares them', async ({ openApp }) => {
  const page = await openApp(await registerUser({ campusName: 'UniMelb Parkville' }), '/search');
  const cards = page.getByTestId('listing-card');
  for (const title of ['Terrace room near Lygon', 'Ensuite opposite the gardens']) {
    await cards.filter({ hasText: title }).getByRole('button', { name: 'Save room' }).click();
  }

  await page.getByRole('button', { name: 'Saved', exact: true }).click();
  await expect(page.getByTestId('saved-listing')).toHaveCount(2);
  for (const checkbox of await page.getByRole('checkbox', { name: 'Compare' }).all())
    await checkbox.click();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: 'Compare 2 rooms' }).click();

  await expect(page.getByRole('heading', { name: 'Weekly cost with bills' })).toBeVisible();
  await expect(page.getByLabel('Carlton, $330, lowest')).toBeVisible();
  await expect(page.getByLabel('Parkville, $420', { exact: true })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('a saved search alerts the student when a matching room goes live', async ({ openApp }) => {
  const page = await openApp(await registerUser({ campusName: 'UNSW Kensington' }), '/search');
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByText('Ensuite', { exact: true }).click();
  await page.getByRole('button', { name: /^Show \d+ room/ }).click();
  await page.getByText('Alert me about new rooms').click();
  await expect(page.getByText('Alert is on · Turn off')).toBeVisible();

  const title = 'New ensuite for an alert';
  await createLiveListing(await registerUser({ role: 'host' }), {
    title,
    roomType: 'ensuite',
    rentWeekly: 412,
  });

  await page.getByRole('button', { name: /^Notifications, \d+ unread/ }).click();
  await page
    .getByRole('button', { name: /A new room matches your search, Kingsford, \$412/ })
    .click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});
