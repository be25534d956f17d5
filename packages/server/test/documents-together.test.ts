import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {isAvailable, pdfTools} from '../../../scripts/lib/programs.js';
import {serverForFile} from './support';
import {pdfPages} from './support/pdf';

const server = serverForFile();

test.runIf(isAvailable(pdfTools))(
  'in one PDF each document starts a page and counts its own pages',
  async () => {
    const api = await server.owner();
    const {id: contactId} = await api.addContact();
    const [{id: variantId}] = (await api.addProduct()).variants;
    const orderOf = (count: number) =>
      api.addOrder({
        contactId,
        lines: range(count).map(at => ({variantId, qty: 1, unitPrice: at + 1})),
      });
    const [short, long] = [await orderOf(1), await orderOf(25)];
    const route = orders => `/orders/pdf?ids=${orders.map(({id}) => id)}`;

    const pages = await pdfPages(api, route([long, short]));
    expect(
      pages.map(page => page.match(/(SO-\S+) Page (\d+)/).slice(1)),
    ).toEqual([
      [long.number, '1'],
      [long.number, '2'],
      [short.number, '1'],
    ]);
    expect(await pdfPages(api, route(Array(100).fill(short)))).toHaveLength(
      100,
    );

    const statusOf = async (user, orders) =>
      (await user.fetch('GET', route(orders))).status;
    expect(await statusOf(api, Array(101).fill(short))).toBe(422);
    expect(await statusOf(api, [{id: 'seven'}])).toBe(422);
    expect(await statusOf(await server.owner(), [short])).toBe(404);
  },
);
