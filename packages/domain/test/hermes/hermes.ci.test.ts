import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import {build} from 'esbuild';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {appFolder, packageFolder} from '../../../../scripts/lib/project.js';
import {figuresOf} from './figures';

const decimal = (most: number, places: number) =>
  fc.integer({min: 1, max: most}).map(n => (n / 10 ** places).toFixed(places));
const line = (qty: string, unitPrice: string, vatRate: number) => ({
  type: 'goods',
  qty,
  unitPrice,
  vatRate,
  discountPct: 0,
});
const anyOrder = fc.record({
  terms: fc.record({
    pricesIncludeVat: fc.boolean(),
    discountAmount: decimal(100, 2),
  }),
  lines: fc
    .array(
      fc.record({
        type: fc.constantFrom('goods', 'service'),
        qty: decimal(999_999, 3),
        unitPrice: decimal(999_999_999, 4),
        discountPct: fc.constantFrom(0, 10, 14.5, 100),
        vatRate: fc.constantFrom(0, 1, 10, 20),
      }),
    )
    .map(lines => [line('1', '1.00', 20), ...lines]),
});

const cases = {
  orders: [
    {
      lines: [line('1', '399.90', 10)],
      terms: {pricesIncludeVat: true, discountAmount: '0.00'},
    },
    {
      lines: [line('1', '1000.005', 20)],
      terms: {pricesIncludeVat: false, discountAmount: '0.00'},
    },
    ...fc.sample(anyOrder, {seed: 12, numRuns: 300}),
  ],
  names: 'Zeytin Şal İpek Işık Çanta Ceket Üzüm Sabun Örtü Hırka'.split(' '),
  typed: ['1.234,5', '12.5', '−3,'],
};

async function runOnHermes(folder: string) {
  const {outputFiles} = await build({
    stdin: {
      contents: `import {figuresOf} from './figures';
        print(encodeURIComponent(JSON.stringify(figuresOf(${JSON.stringify(cases)}))));`,
      resolveDir: import.meta.dirname,
    },
    bundle: true,
    write: false,
  });
  const {code} = await transformAsync(outputFiles[0].text, {
    cwd: appFolder,
    filename: path.join(appFolder, 'figures.js'),
    envName: 'production',
    compact: true,
    caller: {name: 'metro', platform: 'android', engine: 'hermes'},
  });
  // Babel's output asks for its helpers, which Metro would add.
  const outfile = path.join(folder, 'figures.js');
  await build({
    stdin: {contents: code, resolveDir: appFolder},
    bundle: true,
    outfile,
  });
  const hermes = path.join(
    packageFolder('hermes-engine-cli'),
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermes',
  );
  return JSON.parse(
    decodeURIComponent(String(execFileSync(hermes, ['-w', outfile]))),
  );
}

let onHermes: ReturnType<typeof figuresOf>;
beforeAll(async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-hermes-'));
  onHermes = await runOnHermes(folder);
  return () => fs.rmSync(folder, {recursive: true});
});

test('money is rounded and written rightly on Hermes', () => {
  expect(onHermes.totals.slice(0, 2)).toMatchObject([
    {subtotal: '363.55', vatTotal: '36.35', shown: '₺399,90'},
    {subtotal: '1000.01', vatTotal: '200.00', shown: '₺1.200,01'},
  ]);
  expect(onHermes.numbers).toEqual(['1234.5', '12.5', '-3']);
});

test('names sort and match as Turkish ones do on Hermes', () => {
  expect(onHermes.sorted.join(' ')).toBe(
    'Ceket Çanta Hırka Işık İpek Örtü Sabun Şal Üzüm Zeytin',
  );
  expect(onHermes.searchKeys.join(' ')).toBe(
    'zeytin sal ipek isik canta ceket uzum sabun ortu hirka',
  );
});

test('Hermes and the server’s engine agree on generated orders', () => {
  expect(onHermes).toEqual(figuresOf(cases));
});
