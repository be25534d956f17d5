import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {ApiUser} from '../../packages/server/test/support/api-user';

/** Signs in through the real form, in either language, and waits for the user's workspace to open. */
export async function signIn(page: Page, user: ApiUser) {
  await page.goto(user.serverUrl);
  await page.getByRole('textbox', {name: /^e-?(mail|posta)/i}).fill(user.email);
  const password = page.locator('input[type=password]');
  await password.fill(user.password);
  await password.press('Enter');
  await expect(password).toBeHidden();
  if (user.workspace)
    await expect(page.getByRole('tablist').first()).toBeVisible();
}

/** Fills the open Register form, in English, and sends it. */
export async function register(
  page: Page,
  email = `${randomUUID()}@example.com`,
) {
  await page.getByRole('textbox', {name: 'Your name'}).fill('Zeynep Kaya');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page
    .getByRole('textbox', {name: 'Password'})
    .fill('correct horse battery');
  await page.getByRole('button', {name: 'Create account'}).click();
  return email;
}

/** From the start page to the Dashboard of a new account's new workspace, in English. */
export async function signUp(page: Page, workspaceName = 'Test Ltd') {
  await page.goto('/');
  await page.getByRole('button', {name: 'Create an account'}).click();
  const email = await register(page);
  await page.getByRole('textbox', {name: 'Company name'}).fill(workspaceName);
  await page.getByRole('button', {name: 'Create workspace'}).click();
  await expect(page.getByRole('tab', {name: 'Dashboard'})).toBeVisible();
  return email;
}
