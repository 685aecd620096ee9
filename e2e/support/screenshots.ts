import { expect, type Page } from '@playwright/test';

import { SMALL_VIEWPORT } from './test';

const OUTPUT_DIRECTORY = 'screenshots';

/** The variants of each main screen. Pass one to `openApp` and add `name` to the file name. */
export const SCREEN_VARIANTS = [
  { name: 'small', options: { viewport: SMALL_VIEWPORT } },
  { name: 'hindi', options: { language: 'hi' } },
  { name: 'thai', options: { language: 'th' } },
  { name: 'chinese', options: { language: 'zh' } },
  { name: 'portuguese', options: { language: 'pt' } },
] as const;

function hasLoadedVisibleImages(): boolean {
  return [...document.images].every(
    (image) =>
      image.complete ||
      image.getBoundingClientRect().top > window.innerHeight ||
      !image.checkVisibility(),
  );
}

/** Waits for images and transitions, then writes `screenshots/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForFunction(hasLoadedVisibleImages);

  let previousImage: Buffer | undefined;
  await expect(async () => {
    const image = await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.png`,
      animations: 'disabled',
    });
    const isStable = previousImage?.equals(image);
    previousImage = image;
    expect(isStable, 'two consecutive screenshots are equal').toBe(true);
  }).toPass({ intervals: [300], timeout: 20_000 });
}

export async function saveWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await saveScreenshot(page, name);
}
