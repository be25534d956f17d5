import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import writeXlsxFile from 'write-excel-file/node';
import type {ApiUser} from './api-user';

export async function upload(
  user: ApiUser,
  file: string | Uint8Array,
  query = '',
) {
  const reply = await user.upload(
    `/imports/products?${query}`,
    Buffer.from(file),
  );
  return {status: reply.status, ...(await reply.json())};
}

/** "product SKU | name | variant SKU | options | price | stock" for each variant. */
export async function catalogue(user: ApiUser) {
  return (await user.list('products'))
    .flatMap(product =>
      product.variants.map(variant =>
        [
          product.sku,
          product.name,
          variant.sku,
          Object.values(variant.options),
          variant.salePrice ?? product.salePrice,
          variant.stockQty,
        ].join(' | '),
      ),
    )
    .sort();
}

/** A workbook of one product, with a part of its sheet's XML replaced. */
export async function editedWorkbook(
  part: string | RegExp,
  replacement: string,
) {
  const parts = unzipSync(
    await writeXlsxFile([
      ['SKU', 'Name', 'Price', 'Stock'],
      ['A', 'Çay', 5, 3],
    ]).toBuffer(),
  );
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = strToU8(strFromU8(parts[sheet]!).replace(part, replacement));
  return zipSync(parts);
}
