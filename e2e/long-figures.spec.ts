import type {Page} from '@playwright/test';
import {button, DESKTOP, expect, field, PHONE, test} from './support';

/** The figures in view that are cut short or broken over lines: 100000 must never read as 1000. */
const spoiledFigures = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('input, div')].flatMap(node => {
      const isField = node instanceof HTMLInputElement;
      const text = isField ? node.value : node.innerText;
      if (node.children.length > 0 || !node.checkVisibility()) return [];
      if (!/^[₺\d.,]+( \/ [\d.,]+)?$/.test(text)) return [];
      const range = document.createRange();
      range.selectNodeContents(node);
      const lines = new Set([...range.getClientRects()].map(box => box.top));
      const box = node.getBoundingClientRect();
      const spills = box.width > node.parentElement!.offsetWidth + 1;
      return node.scrollWidth > node.clientWidth || lines.size > 1 || spills
        ? text
        : [];
    }),
  );

for (const [size, viewport] of Object.entries({PHONE, DESKTOP})) {
  test.describe(size.toLowerCase(), () => {
    test.use({viewport});

    test('long quantities and prices are shown whole', async ({app, api}) => {
      const expectWhole = () =>
        expect.poll(() => spoiledFigures(app)).toEqual([]);
      const product = await api.addProduct({
        name: 'Steel wire, cold drawn, on wooden spools',
        unit: 'kg',
        variants: ['1', '2', '3', '4', '5', '6'].flatMap(Gauge =>
          ['Galvanised', 'Copper plated', 'Black annealed', 'Bright'].map(
            Finish => ({
              options: {Gauge, Finish},
              sku: `${Gauge}-${Finish}`,
              salePrice: '12345.6789',
              stockQty: '1250000.125',
            }),
          ),
        ),
      });
      const order = await api.addOrder(
        {
          contactId: (await api.addContact()).id,
          lines: [
            {
              variantId: product.variants[0].id,
              qty: '125000.125',
              discountPct: 12.25,
            },
          ],
        },
        ['confirm'],
      );

      await app.goto(`/products/${product.id}`);
      await button(app, 'Show as a list').waitFor();
      await expectWhole();
      await button(app, 'Show as a list').click();
      await expectWhole();

      await button(app, 'Edit').click();
      await field(app, 'Price: 1 / Galvanised').scrollIntoViewIfNeeded();
      await expectWhole();

      await app.goto(`/orders/${order.id}/pack`);
      await button(app, 'Pack all').click();
      await expectWhole();
      const name = await app.getByRole('checkbox').boundingBox();
      expect(name!.width).toBeGreaterThan(300);
      await app.getByRole('checkbox').click();

      await app.goto(`/orders/edit?id=${order.id}`);
      await app.getByTestId('order-line').waitFor();
      await expectWhole();
      await app.getByRole('searchbox').fill('wire');
      await button(app, /^Steel wire/).click();
      await app.getByRole('radio', {name: 'Grid'}).click();
      await field(app, '2 / Galvanised').fill('1250000');
      await expectWhole();
    });
  });
}
