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
