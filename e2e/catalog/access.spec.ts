import AxeBuilder from '@axe-core/playwright';
import {button, expect, field, inSheet, test} from '../support';
import {addShirt, reserve, stockOf} from './support';

test('the list, the detail and the form pass the accessibility rules', async ({
  app,
  api,
}) => {
  const faults: string[] = [];
  async function audit(screen: string) {
    const {violations} = await new AxeBuilder({page: app})
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    for (const {id, nodes} of violations)
      faults.push(`${screen}: ${id}: ${nodes[0].html}`);
  }
  const {variants} = await addShirt(api);
  await reserve(api, variants[0], 2);

  await app.goto('/products');
  await app.getByTestId('product-card').waitFor();
  await audit('list');
  await app.getByTestId('product-card').click();
  await stockOf(app, 'S / Siyah', '10 / 2 / 8').click();
  await audit('grid');
  await button(app, 'Show as a list').click();
  await audit('variant list');
  await button(app, 'Adjust stock').click();
  await audit('adjust');
  await inSheet(app, 'Close').click();
  await button(app, 'Edit').click();
  await field(app, 'Price: S / Siyah').fill('x');
  await audit('form');
  expect(faults).toEqual([]);
});
