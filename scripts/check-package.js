// Installs the package outside the checkout and uses it: the tarball, or with --git the last commit.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {ApiUser} from '../packages/server/test/support/api-user.ts';
import {addPhoto, photoBytes} from '../packages/server/test/support/photos.ts';
import {ServerProcess} from '../packages/server/test/support/server-process.ts';
import {inRoot, readJson, root, runNpm} from './lib/project.js';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-package-'));
process.on('exit', () => fs.rmSync(folder, {recursive: true, force: true}));

function packTarball() {
  const {name, version} = readJson(inRoot('package.json'));
  runNpm(['pack', '--loglevel=warn', '--pack-destination', folder]);
  return `./${name}-${version}.tgz`;
}

const source = process.argv.includes('--git')
  ? `git+${pathToFileURL(root)}`
  : packTarball();
fs.writeFileSync(path.join(folder, 'package.json'), '{"private": true}');
runNpm(['install', '--engine-strict', source], {cwd: folder});

const server = await ServerProcess.create();
server.program = path.join(folder, 'node_modules/.bin/erp');
try {
  await server.start();
  const download = async route => {
    const reply = await fetch(new URL(route, server.url));
    assert.equal(reply.status, 200, route);
    return reply;
  };
  const [, script] = /<script[^>]+src="([^"]+)"/.exec(
    await (await download('/')).text(),
  );
  assert.match(
    (await download(script)).headers.get('content-type'),
    /javascript/,
  );
  assert.match(await (await download('/api/docs')).text(), /swagger-ui/);

  const api = await ApiUser.owner(server.url);
  const {variants} = await api.addProduct();
  const invoice = await api.addInvoice({
    contactId: (await api.addContact({name: 'شركة 北京'})).id,
    lines: [{variantId: variants[0].id, qty: 3, discountPct: 10}],
  });
  assert.equal(invoice.grandTotal, '324.00');
  const pdf = await api.fetch('GET', `/invoices/${invoice.id}/pdf`);
  assert.match(await pdf.text(), /^%PDF.*vazirmatn.*noto-sans-sc/s);
  const photo = await addPhoto(api, {id: variants[0].productId});
  assert.equal((await photoBytes(api, photo)).toString('hex', 0, 2), 'ffd8');
  const labels = await api.fetch('POST', '/labels', {
    lines: [{variantId: variants[0].id}],
  });
  assert.match(await labels.text(), /^%PDF/);
  console.log(`${source} installs, serves the web app and issues an invoice.`);
} finally {
  await server.remove();
}
