// PostgreSQL compresses long values by itself. On SQLite the server does, for the
// documents that every sale adds. Reads unpack them, so a query always sees JSON.
import {deflateRawSync, inflateRawSync} from 'node:zlib';
import type BetterSqlite from 'better-sqlite3';
import type {KyselyPlugin} from 'kysely';

/** Phrases that records share. Stored data depends on every byte of it. */
const DICTIONARY = Buffer.from(
  [
    '{"id":"","workspaceId":"","version":1,"createdAt":"20Z","updatedAt":"20Z","kind":"sales","number":"INV-20-000',
    '","supplierNumber":null,"orderId":"","channel":"direct","contactId":"","currency":"TRY","issueDate":"","dueDate":"',
    '","pricesIncludeVat":false,"discountAmount":"0.00","subtotal":"',
    '"}],"payments":[],"paidAmount":"0.00","status":"issued","eStatus":"none","eUuid":null,"eDocument":null,',
    '"eProblem":null,"eMessage":null,"orderNumber":"SO-20","company":{"name":"',
    '","taxNumber":null,"taxOffice":null,"address":null,"district":null,"city":null,"email":null,"phone":null},"party":{"name":"',
    '","taxNumber":"","taxOffice":"","address":"","district":"","city":"İstanbul","email":".com","phone":" Ltd. Şti.',
    '","description":"","sku":"","unit":"piece","qty":"","unitPrice":"","discountPct":0,"vatRate":20,"lineNet":"","lineVat":"',
    '","amount":"","method":"bank","status":"paid"purchase"draft"',
    '","productId":"","variantId":"","qty":"-1","balance":"","reason":"sale","opening":false,"note":null,"refId":"',
    '","refNumber":"SO-20","userId":"","userName":"","at":"20Z","createdAt":"',
    'Z","number":"SO-20","channel":"direct","externalId":null,"status":"invoiced","date":"',
    '","note":null,"overridden":false,"backorderId":null,"backorderOf":null,"invoiceId":null,"timeline":[{"type":"created","at":"',
    '"},{"type":"confirmed","at":""},{"type":"shipped","at":""},{"type":"invoiced","at":"',
    '"}],"kind":"sales","contactId":"","lines":[{"id":"","type":"goods","variantId":"',
    '","unitCost":""}],"subtotal":"","vatTotal":"","grandTotal":"","vatByRate":[{"rate":20,"net":"","vat":"',
    '"}],"pricesIncludeVat":false,"discountAmount":"0.00","needsMapping":false}',
  ].join(''),
);

/** Packed JSON starts with its size. */
const HEADER_BYTES = 4;
/** Setting up larger tables would take longer than compressing an order. */
const QUICKLY = {level: 2, windowBits: 13, memLevel: 5};
const SMALLEST_CHUNK = 1024;

export function pack(json: string): Buffer {
  const bytes = Buffer.from(json);
  const header = Buffer.allocUnsafe(HEADER_BYTES);
  header.writeUInt32LE(bytes.length);
  const chunkSize = Math.max(SMALLEST_CHUNK, Math.ceil(bytes.length / 4));
  return Buffer.concat([
    header,
    deflateRawSync(bytes, {dictionary: DICTIONARY, chunkSize, ...QUICKLY}),
  ]);
}

function unpack(packed: Buffer): string {
  return inflateRawSync(packed.subarray(HEADER_BYTES), {
    dictionary: DICTIONARY,
    chunkSize: Math.max(SMALLEST_CHUNK, packed.readUInt32LE() + 1),
  }).toString();
}

/** For SQL: `unpacked` takes any value, and `unpacked_bytes` a packed one. */
export function addUnpackingFunctions(connection: BetterSqlite.Database): void {
  connection.function('unpacked', (value: unknown) =>
    Buffer.isBuffer(value) ? unpack(value) : value,
  );
  connection.function('unpacked_bytes', (packed: Buffer) =>
    packed.readUInt32LE(),
  );
}

export function unpackRows<Row>(rows: Row[]): Row[] {
  for (const row of rows as Array<{data?: unknown; answer?: unknown}>) {
    if (Buffer.isBuffer(row.data)) {
      row.data = unpack(row.data);
    }
    if (Buffer.isBuffer(row.answer)) {
      row.answer = unpack(row.answer);
    }
  }
  return rows;
}

export const unpacking: KyselyPlugin = {
  transformQuery: ({node}) => node,
  async transformResult({result}) {
    unpackRows(result.rows);
    return result;
  },
};
