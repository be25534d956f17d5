import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {describe, expect, test} from 'vitest';
import {referenceFile} from '../../../../scripts/lib/programs.js';
import {serverForFile} from '../support';
import {COMPANY, invoiceTo, PERSON, PROFILE, sellerOn, xmlOf} from './scene';
import {AWKWARD, marketplaceDocuments, MIXED} from './ubl-cases';

const server = serverForFile();
const VALIDATOR = referenceFile('e-invoice/validate-ubl');

function validate(documents: string[]) {
  const folder = fs.mkdtempSync(path.join(server.env.DATA_DIR!, 'ubl-'));
  const files = documents.map((xml, index) => {
    const file = path.join(folder, `${index}.xml`);
    fs.writeFileSync(file, xml);
    return file;
  });
  const {status, stdout, stderr} = spawnSync(VALIDATOR, files, {
    encoding: 'utf8',
  });
  return {status, output: stdout + stderr};
}

describe("the tax authority's schema and rules", () => {
  test(
    'pass every kind of document, and fail a broken one',
    {timeout: 180_000},
    async () => {
      const plain = await sellerOn(server);
      const exempt = await sellerOn(server, {
        exemptionCode: '335',
        scenario: 'TICARIFATURA',
        legalName: AWKWARD,
      });
      const soleTrader = await server.owner({taxNumber: '98765432150'});
      await soleTrader.put('/einvoice-profile', {
        ...PROFILE,
        legalName: 'Işıl Çağlar',
      });
      const cases = [
        [plain, COMPANY, MIXED],
        [plain, PERSON, MIXED],
        [
          exempt,
          {...COMPANY, name: AWKWARD, address: AWKWARD, email: 'a@example.com'},
          MIXED,
          {name: AWKWARD},
        ],
        [
          soleTrader,
          {...PERSON, name: 'Tarkan', taxNumber: '11111111111'},
          MIXED,
          {unit: 'kg'},
        ],
        [
          plain,
          PERSON,
          [
            {qty: 1, discountPct: 100},
            {qty: 1, unitPrice: '0.1', vatRate: 1},
          ],
          {unit: 'box'},
        ],
        [plain, COMPANY, [{qty: 999, unitPrice: '99999999.9999'}], {unit: 'm'}],
        ...[false, true].map(pricesIncludeVat => [
          plain,
          COMPANY,
          [...MIXED, {description: AWKWARD, qty: 1, unitPrice: '49.90'}],
          {},
          {pricesIncludeVat, discountAmount: '33.33'},
        ]),
        [
          plain,
          PERSON,
          [
            {qty: 7, unitPrice: '9.99'},
            {qty: 1, unitPrice: '399.90', vatRate: 10},
          ],
          {},
          {pricesIncludeVat: true},
        ],
      ] as const;
      const documents = (await marketplaceDocuments()).map(({xml}) => xml);
      for (const [api, buyer, lines, product, terms] of cases) {
        for (const type of ['eInvoice', 'eArchive']) {
          const invoice = await invoiceTo(
            api,
            buyer,
            [...lines],
            product,
            terms,
          );
          documents.push(await xmlOf(api, invoice, `?type=${type}`));
        }
      }
      const {status, output} = validate(documents);
      expect(status, output).toBe(0);
      expect(output.match(/^PASS/gm)).toHaveLength(20);
      expect(validate([documents[0].replace('TR1.2', 'TR9')]).status).toBe(1);
    },
  );
});
