import {expect, field, test} from '../support';
import {shop} from './scene';

/** Types a note with the page's timers stopped, so that the pause in typing never ends. */
async function typeNote(api, app) {
  const {small, order} = await shop(api);
  const {id} = await order([[small, 1]]);
  await app.goto(`/orders/edit?id=${id}`);
  await expect(field(app, 'Quantity: T-shirt (S)')).toHaveValue('1');
  await app.evaluate(() => {
    window.setTimeout = (() => 0) as never;
  });
  await field(app, 'Note').fill('Back door');
  await expect(app.getByText('Saving…')).toBeVisible();
  return async () => (await api.get(`/orders/${id}`)).note;
}

test('a draft is saved as soon as its page is hidden', async ({api, app}) => {
  const noteOnServer = await typeNote(api, app);
  await app.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    Object.defineProperty(document, 'hidden', {value: true});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(noteOnServer).toBe('Back door');
});

test('closing the page saves the draft, and asks until it is saved', async ({
  api,
  app,
}) => {
  const noteOnServer = await typeNote(api, app);
  await field(app, 'Note').click();
  const asking = app.waitForEvent('dialog');
  await app.close({runBeforeUnload: true});
  await (await asking).dismiss();
  await expect.poll(noteOnServer).toBe('Back door');

  await Promise.all([
    app.waitForEvent('close'),
    app.close({runBeforeUnload: true}),
  ]);
});
