import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import {
  applyUnmatchedFilters,
  getListingCards,
  openFilters,
  selectTopMarker,
  setSlider,
} from '../support/search';
import { expect, test } from '../support/test';
import { getTestLogin } from '../support/users';

test('search: populated', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/search');
  await expect(getListingCards(page).first()).toBeVisible();
  await saveScreenshot(page, 'search/list');

  await page.getByRole('button', { name: /^Sort by/ }).click();
  await saveScreenshot(page, 'search/sort');
  await page.getByRole('radio', { name: 'Nearest to me' }).click();
  await expect(page.getByText('Location is off. Using your campus.')).toBeVisible();
  await saveScreenshot(page, 'search/location-denied');

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByTestId('map-price-marker').first()).toBeVisible();
  await saveScreenshot(page, 'search/map');

  const panel = await openFilters(page);
  await setSlider(page, 'Maximum rent', 380);
  await setSlider(page, 'Maximum commute', 30);
  await panel.getByRole('switch', { name: 'Bills included' }).click();
  await saveScreenshot(page, 'search/filters');
  await panel.getByRole('button', { name: /^University/ }).click();
  await saveScreenshot(page, 'search/campus-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await panel.getByRole('button', { name: /^Show/ }).click();

  await selectTopMarker(page);
  await saveScreenshot(page, 'search/map-selected');

  await page.getByRole('button', { name: 'Search a suburb' }).click();
  await expect(page.getByRole('radio', { name: /Kingsford/ })).toBeVisible();
  await saveScreenshot(page, 'search/suburb-picker');
  await page.getByRole('radio', { name: /Kingsford/ }).click();
  await applyUnmatchedFilters(page);
  await saveScreenshot(page, 'search/no-results');
});

for (const { name, options } of SCREEN_VARIANTS) {
  test(`search and listing: ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/search', options);
    await expect(getListingCards(page).first()).toBeVisible();
    await saveScreenshot(page, `search/list-${name}`);

    await page.getByTestId('filter-button').click();
    await saveScreenshot(page, `search/filters-${name}`);
    await page.getByRole('dialog').getByRole('button').first().click();

    await getListingCards(page).first().getByRole('link').click();
    await expect(page.getByTestId('map-circle')).toBeVisible();
    await saveScreenshot(page, `listing/top-${name}`);
    await page.getByTestId('map-circle').scrollIntoViewIfNeeded();
    await saveScreenshot(page, `listing/area-${name}`);
  });
}
