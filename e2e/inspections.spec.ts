import type { Page } from '@playwright/test';

import { cancelInspection } from '@/api/generated';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { createConfirmedInspection } from './support/inspections';
import { createLiveListing } from './support/listings';
import { API_URL } from './support/servers';
import { expect, test } from './support/test';
import { registerUser } from './support/users';

const ADDRESS_LINE = '14 Wattlebird Lane';

async function createParties() {
  const host = await registerUser({ role: 'host', displayName: 'Nora Quinn' });
  const seeker = await registerUser({ displayName: 'Asha Rai' });
  const listing = await createLiveListing(host, { addressLine: ADDRESS_LINE });
  return { host, seeker, listing };
}

function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(window.localStorage));
}

test('acceptance 5: the address appears after the host accepts and the seeker confirms', async ({
  openApp,
}) => {
  const { host, seeker, listing } = await createParties();
  const hostPage = await openApp(host, `/listings/${listing.id}/slots`);
  await hostPage.getByRole('button', { name: 'Add slots' }).click();
  await hostPage.getByRole('checkbox', { name: '10:00 am' }).click();
  await hostPage.getByRole('checkbox', { name: '10:30 am' }).click();
  await hostPage.getByRole('button', { name: 'Add 2 slots' }).click();
  await expect(hostPage.getByText('Slots added.')).toBeVisible();

  const page = await openApp(seeker, `/listings/${listing.id}`, { timezoneId: 'Asia/Kathmandu' });
  await page.getByRole('button', { name: 'Request inspection' }).click();
  await page.getByRole('radio', { name: '10:00 am' }).click();
  await expect(page.getByText('Sydney time')).toBeVisible();
  await page.getByRole('button', { name: /^Request .*10:00 am/ }).click();
  await page.getByRole('button', { name: 'View inspections' }).click();

  await expect(hostPage.getByText('Asha Rai')).toBeVisible();
  await expectNoSeriousAxeViolations(hostPage);
  await hostPage.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('Accepted by host')).toBeVisible();
  await expect(page.getByText(ADDRESS_LINE)).toBeHidden();
  await page.getByRole('button', { name: 'Confirm inspection' }).click();

  // The listing screen below this one also gains the address.
  await expect(page.getByText(ADDRESS_LINE).filter({ visible: true })).toBeVisible();
  await expect(hostPage.getByText('Confirmed', { exact: true })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('a confirmed inspection is readable offline after a restart', async ({ openApp }) => {
  const { host, seeker, listing } = await createParties();
  await createConfirmedInspection(host, seeker, listing.id);
  const page = await openApp(seeker, '/search');
  await expect.poll(() => readDeviceStorage(page)).toContain(ADDRESS_LINE);

  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await page.getByRole('button', { name: 'View confirmed inspections' }).click();

  await expect(page.getByText(ADDRESS_LINE)).toBeVisible();
});

test('a cancellation by the host removes the stored address on any tab', async ({ openApp }) => {
  const { host, seeker, listing } = await createParties();
  const id = await createConfirmedInspection(host, seeker, listing.id);
  const page = await openApp(seeker, '/search');
  await expect.poll(() => readDeviceStorage(page)).toContain(ADDRESS_LINE);

  await cancelInspection({ client: host.client, path: { id } });

  await expect.poll(() => readDeviceStorage(page)).not.toContain(ADDRESS_LINE);
});
