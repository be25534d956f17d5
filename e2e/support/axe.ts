import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** The serious and critical faults of what is on screen once it has loaded, each named after `place`. */
export async function seriousFaults(page: Page, place: string) {
  await expect(
    page.getByRole('progressbar', {name: /^(Loading|Yükleniyor)$/}),
  ).toHaveCount(0);
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${place}: ${id}: ${nodes[0].html}`);
}
