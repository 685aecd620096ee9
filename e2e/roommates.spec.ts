import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { saveProfile } from './support/roommates';
import { expect, test } from './support/test';
import { registerUser } from './support/users';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function publishProfileInEditor(page: Page, suburbName: string) {
  await page.getByText('Publish your profile').click();
  await page.getByRole('textbox', { name: 'Maximum budget' }).fill('350');
  await page.getByText('Add a suburb').click();
  await page.getByPlaceholder('Suburb or postcode').fill(suburbName);
  await getVisibleText(page, new RegExp(`^${suburbName}$`)).click();
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: /Move-in date/ }).click();
  await page.getByTestId('date-picker-input').fill(format(addDays(new Date(), 30), 'yyyy-MM-dd'));
  await pressButton(page, 'Done');
  await page.getByRole('checkbox', { name: 'Tidy' }).click();
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'Save profile');
}

async function inviteToTeam(page: Page, displayName: string) {
  const card = page.getByRole('article', { name: displayName });
  await card.getByRole('button', { name: 'Invite to team' }).click();
  await pressButton(page, 'Send invitation');
  await expect(card.getByRole('button', { name: 'Invited' })).toBeVisible();
}

test('three students with different languages form a team and talk in its chat', async ({
  openApp,
}) => {
  test.slow(true, 'The flow loads the app on three phones.');
  const nameSuffix = randomInt(1_000_000);
  const founder = await registerUser();
  const linh = await registerUser({ displayName: `Linh ${nameSuffix}`, language: 'vi' });
  const mateo = await registerUser({ displayName: `Mateo ${nameSuffix}`, language: 'es' });
  await saveProfile(linh, 'Eastlakes');
  await saveProfile(mateo, 'Eastlakes');

  const founderPage = await openApp(founder, '/roommates');
  await publishProfileInEditor(founderPage, 'Eastlakes');
  await inviteToTeam(founderPage, linh.user.displayName);
  await inviteToTeam(founderPage, mateo.user.displayName);
  await expectNoSeriousAxeViolations(founderPage);

  const linhPage = await openApp(linh, '/roommates');
  await pressButton(linhPage, 'Vào nhóm');
  await pressButton(linhPage, 'Mở trò chuyện nhóm');
  const mateoPage = await openApp(mateo, '/roommates');
  await pressButton(mateoPage, 'Unirme');
  await pressButton(mateoPage, 'Abrir chat del equipo');

  await founderPage.getByRole('button', { name: /3 of 6/ }).click();
  await expect(getVisibleText(founderPage, 'Combined budget')).toBeVisible();
  await expect(getVisibleText(founderPage, /^\$950/)).toBeVisible();
  await expectNoSeriousAxeViolations(founderPage);
  await pressButton(founderPage, 'Open team chat');

  await linhPage.getByPlaceholder('Nhập tin nhắn').fill('Rất vui được gặp bạn');
  await pressButton(linhPage, 'Gửi');
  await expect(getVisibleText(founderPage, 'Nice to meet you')).toBeVisible();
  await expect(getVisibleText(mateoPage, 'Mucho gusto')).toBeVisible();

  await mateoPage.getByPlaceholder('Escribe un mensaje').fill('Hasta mañana');
  await pressButton(mateoPage, 'Enviar');
  await expect(getVisibleText(founderPage, 'See you tomorrow')).toBeVisible();
  await expect(getVisibleText(linhPage, 'Hẹn gặp ngày mai')).toBeVisible();

  // Profiles that stay visible would tie with those of the next run on the same server.
  for (const student of [founder, linh, mateo]) {
    await saveProfile(student, 'Eastlakes', { visible: false });
  }
});
