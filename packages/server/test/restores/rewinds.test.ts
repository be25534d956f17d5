import fs from 'node:fs';
import {expect, test} from 'vitest';
import {deviceOf, expectSettled} from '../../../client/test/support';
import {copyTables} from '../../src/operations/copy-tables';
import {using} from '../../src/operations/databases';
import {migrate} from '../../src/platform/database/migrate';
import {openSqlite} from '../../src/platform/database/sqlite';
import {
  backUp,
  copyBehindItsBack,
  inData,
  openScene,
  whileStopped,
} from './scene';

/** As a machine's snapshot does, it puts every row back and leaves no sign. */
async function snapshotOf(server) {
  const file = inData(server, 'snapshot');
  const copy = (from, to) =>
    to.db.transaction().execute(target => copyTables(from, target));
  await using(openSqlite(file), async snapshot => {
    await migrate(snapshot);
    await copy(server.platform.database, snapshot);
  });
  return () =>
    using(openSqlite(file), snapshot =>
      copy(snapshot, server.platform.database),
    );
}

test('a copied file or pg_restore is noticed at the start, and a plain restart is not', async () => {
  const {server, owner, review} = await openScene();
  const putBack = await copyBehindItsBack(server);
  const {cursor} = await owner.get('/contacts');
  await owner.addContact({name: 'Lost'});
  await whileStopped(server, () => {});
  expect(await review()).toBeUndefined();

  await whileStopped(server, () => {
    putBack();
    // On PostgreSQL even a trial on another machine is noticed.
    if (server.env.DATABASE_URL) fs.rmSync(inData(server, 'progress.json'));
  });
  expect(await review()).toMatchObject({cause: 'rewind'});
  expect((await owner.get(`/contacts?updatedSince=${cursor}`)).reset).toBe(
    true,
  );
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'a backup that is copied into place is a restore',
  async () => {
    const {server, review} = await openScene();
    const {file} = await backUp(server);
    await whileStopped(server, () =>
      fs.copyFileSync(file, inData(server, 'erp.sqlite')),
    );
    expect(await review()).toMatchObject({
      cause: 'restore',
      backupAt: expect.any(String),
    });
  },
);

test.each([0, 3])(
  'a device notices a rewind after %i new invoices, and all fetch afresh',
  async newInvoices => {
    const {server, owner, inv, order, ...scene} = await openScene();
    const behind = await deviceOf(owner);
    const rewind = await snapshotOf(server);
    await owner.addInvoice(order());
    const [ahead, alsoAhead] = [await deviceOf(owner), await deviceOf(owner)];
    await rewind();
    for (let count = 0; count < newInvoices; count++)
      await owner.addInvoice(order());
    await behind.sync();
    const {cursor} = await owner.get('/sync');
    expect(await scene.review()).toBeUndefined();

    await ahead.run('createContact', {type: 'customer', name: 'Queued'});
    // Their sign-ins went with the rest.
    for (const device of [ahead, alsoAhead]) {
      await expect(device.sync()).rejects.toMatchObject({
        code: 'UNAUTHENTICATED',
      });
      await device.signIn(owner);
    }
    await ahead.sync();
    const review = await scene.review();
    expect(review).toMatchObject({cause: 'rewind'});
    expect((await owner.get(`/sync?updatedSince=${cursor}`)).reset).toBe(true);
    expect(
      await scene.numbersThatAre(newInvoices ? 'givenTwice' : 'lost'),
    ).toContain(inv(1));
    await scene.finish({code: review.code});
    for (const device of [alsoAhead, ahead, behind]) {
      await device.sync();
      await expectSettled(device, owner);
    }
    expect(await owner.list('contacts')).toHaveLength(2);
    expect((await owner.addInvoice(order())).number).toBe(
      inv(Math.max(newInvoices, 1) + 1),
    );
  },
);

test('a rewind to before an earlier one starts one review, however many tell of it', async () => {
  const {server, owner, review, finish} = await openScene();
  const rewind = await snapshotOf(server);
  await (await backUp(server)).restore();
  const {cursor} = await owner.get('/sync');
  await rewind();
  await owner.get(`/sync?updatedSince=${cursor}`);
  expect(await review()).toMatchObject({cause: 'rewind'});
  await finish();
  expect((await owner.get(`/sync?updatedSince=${cursor}`)).reset).toBe(true);
  expect(await review()).toBeNull();
});

test("a made-up cursor, or another workspace's, starts no review", async () => {
  const {server, owner, review} = await openScene();
  const own = (await owner.get('/sync')).cursor;
  const foreign = (await (await server.owner()).get('/sync')).cursor;
  for (const cursor of [`${own}99`, foreign]) {
    expect((await owner.get(`/sync?updatedSince=${cursor}`)).reset).toBe(true);
  }
  expect(await review()).toBeUndefined();
});
