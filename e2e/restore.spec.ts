import path from 'node:path';
import {textOn} from './offline/device';
import {shop} from './orders/scene';
import {ApiUser, button, expect, ServerProcess, signIn, test} from './support';
import {seriousFaults} from './support/axe';

test('after a restore the owner reviews it, and a lost invoice keeps its number', async ({
  page,
}) => {
  const server = await ServerProcess.start();
  try {
    const api = await ApiUser.owner(server.url);
    await api.addMember('sales');
    const {small, order} = await shop(api);
    const shipped = () => order([[small, 1]], ['confirm', 'ship']);
    const bill = ({id}) => api.post('/invoices', {orderId: id, issue: true});
    const [first, second] = [await shipped(), await shipped()];
    const backup = path.join(server.dataDir, 'copy.sqlite');
    await server.run(['backup', backup]);
    const lost = await bill(first);
    await signIn(page, api);
    await page.goto(`${server.url}/invoices`);
    await expect(textOn(page, lost.number)).toBeVisible();

    await server.stop('SIGTERM');
    await server.run(['restore', backup, '--replace']);
    await server.start();
    // This sign-in is newer than the backup.
    await signIn(page, api);
    await textOn(page, 'Restored from a backup: review it').click();
    await expect(textOn(page, 'Backup made')).toBeVisible();
    await expect(textOn(page, 'Mehmet Demir')).toBeVisible();
    await expect(textOn(page, 'Lost documents')).toBeVisible();
    expect(await seriousFaults(page, 'review')).toEqual([]);
    await expect(bill(second)).rejects.toThrow('restored from a backup');

    await button(page, 'Finish the review').click();
    await expect(textOn(page, 'Nothing waits for a review')).toBeVisible();
    expect((await bill(second)).number).toMatch(/-000002$/);
    expect((await bill(first)).number).toBe(lost.number);
  } finally {
    await server.remove();
  }
});
