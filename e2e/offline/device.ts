import {expect, type Page} from '@playwright/test';
import {shown} from '../orders/scene';
import {button, field} from '../support';

export const band = (page: Page) => shown(page, 'sync-band');
export const attentionBand = (page: Page) => shown(page, 'attention-band');
export const textOn = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first();

/** Waits until the app could start without a network, then cuts it. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await expect(band(page)).toContainText('Offline');
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await expect(band(page)).toBeHidden();
}

export async function openContact(page: Page, {id, name}) {
  await page.goto(new URL(`/contacts/${id}`, page.url()).href);
  await expect(textOn(page, name)).toBeVisible();
}

export async function typePhone(page: Page, phone: string) {
  await button(page, 'Edit').click();
  await page.getByRole('textbox', {name: /^Phone/}).fill(phone);
}

export async function savePhone(page: Page, phone: string) {
  await typePhone(page, phone);
  await button(page, 'Save').click();
  await expect(textOn(page, phone)).toBeVisible();
}

export async function addCustomer(page: Page, name: string) {
  await page.goto(new URL('/contacts', page.url()).href);
  await button(page, 'New customer').first().click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
}

/** Leaves the editor open on a saved draft of mugs. */
export async function draftMugs(page: Page, customer: string, qty: number) {
  await page.goto(new URL('/orders', page.url()).href);
  await button(page, 'New sales order').click();
  await page.getByRole('dialog').getByRole('button', {name: customer}).click();
  const search = page.getByRole('searchbox', {name: 'Search or scan'});
  await search.fill(`${qty}*MUG`);
  await search.press('Enter');
  await expect(field(page, 'Quantity: Mug')).toHaveValue(String(qty));
  await expect(textOn(page, 'Draft saved')).toBeVisible();
}
