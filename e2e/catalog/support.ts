import type {Page} from '@playwright/test';
import {button, expect, field, type ApiUser} from '../support';

/** A variant's cell or line on the product's screen, by its three figures. */
export function stockOf(page: Page, label: string, figures: string) {
  const [onHand, reserved, available] = figures.split(' / ');
  return button(
    page,
    `${label}: ${onHand} on hand, ${reserved} reserved, ${available} available`,
  );
}

export async function addOption(page: Page, name: string, values: string) {
  await button(page, `Add option: ${name}`).click();
  await field(page, `Add values: ${name}`).fill(values);
  await field(page, `Add values: ${name}`).press('Enter');
}

/** What the server holds, once the device's queue has reached it. */
export const onServer = (api: ApiUser, read: (products: any[]) => unknown) =>
  expect.poll(async () => read(await api.list('products')));

/** Keten Gömlek in S, M and L, Siyah and Beyaz, with 10 of each and barcodes from 869000000000. */
export function addShirt(api: ApiUser, fields = {}) {
  const combinations = ['S', 'M', 'L'].flatMap(Size =>
    ['Siyah', 'Beyaz'].map(Colour => ({Size, Colour})),
  );
  return api.addProduct({
    name: 'Keten Gömlek',
    sku: 'KG',
    variants: combinations.map((options, at) => ({
      options,
      sku: `KG-${options.Size}-${options.Colour.toUpperCase()}`,
      barcode: `86900000000${at}`,
      stockQty: 10,
    })),
    ...fields,
  });
}

export async function reserve(api: ApiUser, variant, qty: number, name?) {
  const contact = await api.addContact(name && {name});
  return api.addOrder(
    {contactId: contact.id, lines: [{variantId: variant.id, qty}]},
    ['confirm'],
  );
}
