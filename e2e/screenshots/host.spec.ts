import { listHostListings, removeHostListing } from '@/api/generated';

import { overrideApiFields, simulateApiState } from '../support/api-simulation';
import {
  chooseFiles,
  createPhotoFile,
  fillBasics,
  WALKTHROUGH_VIDEO_PATH,
} from '../support/editor';
import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

async function findVerifiedListing() {
  const { data } = await listHostListings({ client: getTestLogin('host').client });
  const liveListing = data.items.find(
    ({ status, verifiedBadge }) => status === 'live' && verifiedBadge,
  );
  if (!liveListing) throw new Error('the host test login has no live listing with verifiedBadge');
  return liveListing;
}

test('new listing', async ({ openApp }) => {
  test.slow();
  const host = await registerUser({ role: 'host' });
  const page = await openApp(host, '/dashboard');
  await expect(page.getByText('List your first room')).toBeVisible();
  await saveScreenshot(page, 'dashboard/empty');

  await page.getByRole('button', { name: 'New listing' }).click();
  await expect(page.getByText('Start with the basics')).toBeVisible();
  await saveScreenshot(page, 'editor/basics-empty');
  await fillBasics(page, 'Green room with garden view', '1,300');
  await page.getByRole('button', { name: 'Next: Inclusions' }).click();
  await saveScreenshot(page, 'editor/basics-bond-cap');

  await page.getByRole('textbox', { name: 'Bond' }).fill('1,200');
  await page.getByRole('button', { name: 'Next: Inclusions' }).click();
  await page.getByRole('checkbox', { name: 'Wi-Fi' }).click();
  await saveScreenshot(page, 'editor/inclusions');

  await page.getByRole('button', { name: 'Next: Photos' }).click();
  await saveScreenshot(page, 'editor/photos-empty');
  const corruptFile = createPhotoFile(Buffer.from('not an image'));
  await chooseFiles(page, 'Add photos', [createPhotoFile(), createPhotoFile(), corruptFile]);
  await expect(page.getByText(/can’t read this photo/)).toBeVisible();
  await chooseFiles(page, 'Add a video', WALKTHROUGH_VIDEO_PATH);
  await page.getByRole('checkbox', { name: /I filmed/ }).click();
  await saveScreenshot(page, 'editor/photos-corrupt-file');
  await page.getByRole('button', { name: 'Remove room.jpg' }).click();

  await page.getByRole('button', { name: 'Next: Address' }).click();
  await page.getByRole('textbox', { name: 'Street address' }).fill('14 Wattlebird Lane');
  await saveScreenshot(page, 'editor/address');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Continue from step 4 of 4')).toBeVisible();
  await saveScreenshot(page, 'dashboard/draft');
  await page.reload();
  await page.getByText('Continue from step 4 of 4').click();
  await page.getByRole('button', { name: 'Publish listing' }).click();
  await expect(page.getByText('Your room is live')).toBeVisible();
  await saveScreenshot(page, 'editor/live');

  // The listing would otherwise be the first result in the search screenshots.
  await page.close();
  const { data } = await listHostListings({ client: host.client });
  for (const { id } of data.items) await removeHostListing({ client: host.client, path: { id } });
});

test('published listing', async ({ openApp }) => {
  const liveListing = await findVerifiedListing();
  const page = await openApp(getTestLogin('host'), `/listings/${liveListing.id}/edit`, {
    deniedPermissions: ['camera'],
    beforeLoad: (page) => overrideApiFields(page, '/host/listings/{id}', { isAddressLocked: true }),
  });
  await page.getByRole('textbox', { name: 'Rent per week' }).fill('400');
  await page.getByRole('tab', { name: 'Address' }).click();
  await saveScreenshot(page, 'editor/address-locked');

  await page.getByRole('tab', { name: 'Photos' }).click();
  await page.getByRole('button', { name: 'Add photos' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await saveScreenshot(page, 'editor/camera-denied');

  await simulateApiState(page, '/media', 'loading');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles('e2e/files/bedroom-09.jpg');
  await expect(page.getByRole('progressbar', { name: /Uploading/ })).toBeVisible();
  await saveScreenshot(page, 'editor/photos-uploading');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await saveScreenshot(page, 'editor/leave');
});

test('dashboard actions', async ({ openApp }) => {
  const liveListing = await findVerifiedListing();
  const items = [
    { ...liveListing, pausesAt: new Date(Date.now() + 5 * 86_400_000).toISOString() },
    {
      ...liveListing,
      id: crypto.randomUUID(),
      status: 'pending',
      isInReview: true,
      verifiedBadge: false,
      videoStatus: 'pending',
    },
  ];
  const page = await openApp(getTestLogin('host'), '/dashboard', {
    apiStates: { '/inspections': 'empty' },
    beforeLoad: (page) => overrideApiFields(page, '/host/listings', { items }),
  });
  await expect(page.getByText('Still available?')).toBeVisible();
  await saveScreenshot(page, 'dashboard/still-available');

  await page
    .getByRole('button', { name: `Manage ${liveListing.content.title}` })
    .first()
    .click();
  await saveScreenshot(page, 'dashboard/menu');
  await page.getByRole('button', { name: 'Remove listing' }).click();
  await expect(page.getByText('Remove this listing?')).toBeVisible();
  await saveScreenshot(page, 'dashboard/remove');
});

test('unverified host', async ({ openApp }) => {
  const page = await openApp(await registerUser({ role: 'host', isVerified: false }), '/dashboard');
  await expect(page.getByText('List your first room')).toBeVisible();
  await saveScreenshot(page, 'dashboard/unverified');
});

for (const { name, options } of [{ name: 'default', options: {} }, ...SCREEN_VARIANTS]) {
  test(`main screens, ${name}`, async ({ openApp }) => {
    const liveListing = await findVerifiedListing();
    const page = await openApp(getTestLogin('host'), '/dashboard', options);
    await expect(page.getByTestId('host-listing').first()).toBeVisible();
    await saveScreenshot(page, `dashboard/populated-${name}`);

    await page.goto(`/listings/${liveListing.id}/edit`);
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await saveScreenshot(page, `editor/basics-${name}`);
    await page.getByRole('tab').nth(2).click();
    await saveScreenshot(page, `editor/photos-${name}`);
  });
}
