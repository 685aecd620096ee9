import type { Page } from '@playwright/test';

import type { Commute } from '@/api/generated';

import { overrideApiFields } from '../support/api-simulation';
import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { findSeededListing } from '../support/search';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

const TRANSFER_COMMUTE: Commute = {
  minutes: 54,
  source: 'estimate',
  walkingMinutes: 9,
  transferCount: 2,
  legs: [
    { mode: 'walk', line: '', minutes: 5 },
    { mode: 'bus', line: '', minutes: 8 },
    { mode: 'train', line: 'T2', minutes: 12 },
    { mode: 'tram', line: 'L3', minutes: 14 },
    { mode: 'walk', line: '', minutes: 4 },
  ],
};

const STATES = [
  { name: 'estimate', commute: TRANSFER_COMMUTE, options: {} },
  { name: 'timetable', commute: { ...TRANSFER_COMMUTE, source: 'timetable' }, options: {} },
  { name: 'unavailable', commute: null, options: {} },
  ...SCREEN_VARIANTS.map((variant) => ({ ...variant, commute: TRANSFER_COMMUTE })),
];

async function scrollToCommute(page: Page): Promise<void> {
  const campusButton = page.getByRole('button', { name: /UNSW Kensington/ });
  await expect(campusButton).toBeVisible();
  await campusButton.evaluate((button) => {
    button.style.scrollMarginTop = '130px';
    button.scrollIntoView();
  });
}

for (const { name, commute, options } of STATES) {
  test(`commute: ${name}`, async ({ openApp }) => {
    const { id } = await findSeededListing(getTestLogin('student'));
    const page = await openApp(await registerUser(), `/listings/${id}`, {
      ...options,
      beforeLoad: (newPage) => overrideApiFields(newPage, '/listings/{id}', { commute }),
    });
    await scrollToCommute(page);
    await saveScreenshot(page, `commute/${name}`);
  });
}
