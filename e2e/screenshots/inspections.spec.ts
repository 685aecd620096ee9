import type { Page } from '@playwright/test';

import { removeHostListing, searchListings } from '@/api/generated';

import { createSlot } from '../support/inspections';
import { createLiveListing } from '../support/listings';
import { saveWhenVisible, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

const SYDNEY = { timezoneId: 'Australia/Sydney' };

async function findListingPath(title: string): Promise<string> {
  const { client } = getTestLogin('student');
  const { data } = await searchListings({ client, query: { state: 'NSW', limit: 100 } });
  const listing = data.items.find((item) => item.title === title);
  if (!listing) throw new Error(`no listing has title ${title}`);
  return `/listings/${listing.id}`;
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

test('inspections: seeker', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/inspections', SYDNEY);
  await saveWhenVisible(page, 'Address locked', 'inspections/seeker-upcoming');
  await pressButton(page, 'Cancel');
  await saveWhenVisible(page, 'Keep it', 'inspections/cancel');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Map, checklist and sharing');
  await page.getByRole('checkbox', { name: 'The room matches the photos' }).click();
  await saveWhenVisible(page, '1 of 7', 'inspections/details');
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Past' }).click();
  await saveWhenVisible(page, 'Completed', 'inspections/seeker-past');
});

test('inspections: host', async ({ openApp }) => {
  const page = await openApp(getTestLogin('host'), '/inspections', SYDNEY);
  await saveWhenVisible(page, 'Mateo Rojas', 'inspections/host-upcoming');
  await page
    .getByRole('link', { name: /Sunny room/ })
    .first()
    .click();
  await saveWhenVisible(page, 'Needs your answer', 'inspections/slots');
  await pressButton(page, 'Add slots');
  await page.getByRole('checkbox', { name: '9:00 am' }).click();
  await page.getByRole('checkbox', { name: '9:30 am' }).click();
  await saveWhenVisible(page, 'Add 2 slots', 'inspections/slots-add');
  await pressButton(page, 'Close');
  await pressButton(page, /^Remove /);
  await saveWhenVisible(page, 'Remove this slot?', 'inspections/slots-remove');
});

test('inspections: slot picker', async ({ openApp }) => {
  const path = await findListingPath('Sunny room with a study desk');
  const page = await openApp(await registerUser(), path, { timezoneId: 'Asia/Kathmandu' });
  await pressButton(page, 'Request inspection');
  await page.getByRole('radio', { name: '11:00 am' }).click();
  await saveWhenVisible(page, 'Sydney time', 'inspections/request-overseas');
});

test('inspections: first request', async ({ openApp }) => {
  const host = await registerUser({ role: 'host', displayName: 'Nora Quinn' });
  const { id } = await createLiveListing(host);
  await saveWhenVisible(
    await openApp(host, `/listings/${id}/slots`),
    'No slots yet',
    'inspections/slots-empty',
  );

  const page = await openApp(await registerUser(), `/listings/${id}`, SYDNEY);
  await pressButton(page, 'Request inspection');
  await saveWhenVisible(page, 'Ask for a time', 'inspections/request-empty');
  await pressButton(page, 'Close');
  await createSlot(host, id);
  await pressButton(page, 'Request inspection');
  await page.getByRole('radio', { name: '10:00 am' }).click();
  await pressButton(page, /^Request .*10:00 am/);
  await saveWhenVisible(page, 'View inspections', 'inspections/request-sent');
  await pressButton(page, 'Done');
  await pressButton(page, 'View request');
  await saveWhenVisible(page, 'Waiting for host', 'inspections/request-existing');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await pressButton(page, 'Cancel inspection');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await saveWhenVisible(page, 'Inspection cancelled.', 'inspections/request-cancelled');

  // The listing would otherwise be the first result in the search screenshots.
  await page.close();
  await removeHostListing({ client: host.client, path: { id } });
});

test('inspections: empty', async ({ openApp }) => {
  const page = await openApp(await registerUser(), '/inspections');
  await saveWhenVisible(page, 'No upcoming inspections', 'inspections/list-empty');
  await page.getByRole('tab', { name: 'Past' }).click();
  await saveWhenVisible(page, 'No past inspections', 'inspections/list-past-empty');
});

for (const { name, options } of SCREEN_VARIANTS) {
  test(`inspections: variant ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/inspections', {
      ...options,
      timezoneId: 'Asia/Kathmandu',
    });
    await saveWhenVisible(page, 'Mei Chen', `inspections/seeker-${name}`);

    const path = await findListingPath('Sunny room with a study desk');
    const slotsPage = await openApp(getTestLogin('host'), `${path}/slots`, options);
    await saveWhenVisible(slotsPage, 'Anisha Gurung', `inspections/slots-${name}`);
  });
}
