import {expect, type Page} from '@playwright/test';
import {button, type ApiUser} from '../support';

/** A customer, a T-shirt at 100.00 in S and M, and a mug at 40.00 with a barcode. VAT is 20%. */
export async function shop(api: ApiUser, stockQty = 10) {
  const customer = await api.addContact();
  const shirt = await api.addProduct({stockQty});
  const mug = await addPlain(api, 'Mug', '8690000000012', {salePrice: '40'});
  const [small, medium] = shirt.variants;
  const order = (
    lines: [variant: {id: string}, qty: number][],
    steps: string[] = [],
  ) =>
    api.addOrder(
      {
        contactId: customer.id,
        lines: lines.map(([{id}, qty]) => ({variantId: id, qty})),
      },
      steps,
    );
  return {customer, shirt, small, medium, mug, order};
}

/** The one variant of a new product without options. */
export async function addPlain(
  api: ApiUser,
  name: string,
  barcode: string,
  fields = {},
) {
  const sku = name.toUpperCase();
  const variants = [{options: {}, sku, barcode, stockQty: 20}];
  return (await api.addProduct({name, sku, variants, ...fields})).variants[0];
}

/** Waits until the server holds this "on hand / reserved". */
export const expectStock = (api: ApiUser, variant, figures: string) =>
  expect.poll(() => api.stockOf(variant)).toBe(figures);

/** Screens underneath stay in the page, hidden. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({visible: true});

export const expectStatus = (page: Page, status: string) =>
  expect(shown(page, 'order-status')).toHaveText(status);

export async function chooseFromMenu(page: Page, name: string) {
  await button(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

/** Types a code and Enter into whatever has the cursor, as a hardware scanner does. */
export async function scan(page: Page, ...codes: string[]) {
  for (const code of codes) await page.keyboard.type(`${code}\n`);
}
