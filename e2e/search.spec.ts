import { getListingAddress, searchListings } from '@/api/generated';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { matchApiPath } from './support/api-simulation';
import {
  applyUnmatchedFilters,
  findSeededListing,
  getListingCards,
  openFilters,
  selectTopMarker,
  setSlider,
} from './support/search';
import { expect, test } from './support/test';
import { getTestLogin, registerUser } from './support/users';

const MAX_MOUNTED_ROW_COUNT = 50;

test('acceptance 4: without an inspection, a listing shows its suburb and a circle but no address or pin', async ({
  openApp,
}) => {
  const seeker = await registerUser();
  const { id, suburb } = await findSeededListing(seeker);
  const { data: address } = await getListingAddress({
    client: getTestLogin('host').client,
    path: { id },
  });

  const page = await openApp(seeker, `/listings/${id}`);

  await expect(page.getByTestId('map-circle')).toHaveText(suburb);
  await expect(
    page.getByText('The address appears after you confirm an inspection.'),
  ).toBeVisible();
  await expect(page.getByTestId('map-pin')).toHaveCount(0);
  await expect(page.getByText(address.addressLine)).toHaveCount(0);
  await expectNoSeriousAxeViolations(page);
});

test('acceptance 8: a 30 minute commute filter shows only rooms within 30 minutes', async ({
  openApp,
}) => {
  // The tall window mounts every row of the list at once.
  const page = await openApp(getTestLogin('student'), '/search', {
    viewport: { width: 390, height: 4000 },
  });
  const resultsHeading = page.getByRole('heading', { name: /^\d+ rooms?$/ });
  const unfilteredCount = parseInt(await resultsHeading.innerText(), 10);

  const panel = await openFilters(page);
  await setSlider(page, 'Maximum commute', 30);
  const responsePromise = page.waitForResponse(/maxCommuteMinutes=30.*sort=/);
  await panel.getByRole('button', { name: /^Show/ }).click();
  const { totalCount } = await (await responsePromise).json();
  await expect(resultsHeading).toHaveText(`${totalCount} rooms`);
  await expect(getListingCards(page).first()).toBeVisible();

  const cardTexts = await getListingCards(page).allInnerTexts();
  const commuteMinutes = cardTexts.map((text) => Number(/(\d+) min to UNSW/.exec(text)?.[1]));
  expect(Math.max(...commuteMinutes)).toBeLessThanOrEqual(30);
  expect(totalCount).toBeLessThan(unfilteredCount);
});

test('acceptance 9: the control inside the filter panel collapses it and the results remain', async ({
  openApp,
}) => {
  const page = await openApp(getTestLogin('student'), '/search');
  const firstCardText = await getListingCards(page).first().innerText();
  const panel = await openFilters(page);
  await panel.getByRole('slider').first().hover();
  await expectNoSeriousAxeViolations(page);

  await panel.getByRole('button', { name: 'Collapse' }).click();

  await expect(panel).toBeHidden();
  await expect(getListingCards(page).first()).toHaveText(firstCardText, { useInnerText: true });
});

test('a room found on the map opens its listing', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/search');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByTestId('map-price-marker').first()).toBeVisible();

  const requestPromise = page.waitForRequest(/bounds=/);
  await page.getByRole('group', { name: 'Map of rooms' }).hover();
  await page.mouse.wheel(0, 100);
  await requestPromise;
  await selectTopMarker(page);
  await expect(page.getByTestId('map-circle')).toBeVisible();
  await page.getByTestId('map-listing-card').getByRole('link').click();

  await expect(page.getByRole('heading', { name: 'About this room' })).toBeVisible();
});

test('filters without a match survive a restart and can be reset', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/search');
  await applyUnmatchedFilters(page);

  await page.reload();
  await expect(page.getByText('No rooms match — widen your filters')).toBeVisible();
  await page.getByRole('button', { name: 'Reset filters' }).click();

  await expect(getListingCards(page).first()).toBeVisible();
});

test('1,000 results keep fewer than 50 rows mounted', async ({ openApp }) => {
  const student = getTestLogin('student');
  const { data } = await searchListings({ client: student.client, query: { limit: 1 } });
  const items = Array.from({ length: 1000 }, (_, index) => ({
    ...data.items[0],
    id: `listing-${index}`,
    title: `Room ${index}`,
  }));
  const page = await openApp(student, '/search', {
    beforeLoad: (newPage) =>
      newPage.route(matchApiPath('/listings'), (route) =>
        route.fulfill({ json: { items, nextCursor: null, totalCount: items.length } }),
      ),
  });
  await getListingCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500_000);
    await expect(page.getByText('Room 999')).toBeVisible({ timeout: 1000 });
  }).toPass();

  expect(await getListingCards(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
