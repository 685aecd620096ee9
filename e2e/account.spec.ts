import { expectNoSeriousAxeViolations } from './support/accessibility';
import { expect, test } from './support/test';
import { registerUser, signIn } from './support/users';

test('a member deletes the account, and the number can register again', async ({ openApp }) => {
  const student = await registerUser();
  const page = await openApp(student, '/profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('checkbox', { name: 'I understand this can’t be undone' }).click();

  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page).toHaveURL('/welcome');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByText('You’ve been signed out')).toBeHidden();
  const { user } = await signIn(student.user.phone);
  expect(user).toMatchObject({ displayName: '', idStatus: 'none' });
});

test('language and role changes apply at once', async ({ openApp }) => {
  const page = await openApp(await registerUser(), '/profile');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'Switch to hosting' }).click();
  await page.getByRole('button', { name: 'Switch', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeHidden();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByText('Tiếng Việt').click();

  await expect(page.getByRole('tab', { name: 'Hồ sơ' })).toBeVisible();
});
