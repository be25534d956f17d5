import {itemName, loadItems} from '../catalog';
import type {Contact} from '../contacts';
import {type RecordOf, type RecordReader} from '../core';
import type {Workspace} from '../accounts';
import {withLineVat, type Order} from '../orders';
import type {InvoiceLine, Party} from './invoice';

export function partyOf(contact: Contact): Party {
  const {name, taxNumber, taxOffice, address, district, city} = contact;
  const {email, phone} = contact;
  return {name, taxNumber, taxOffice, address, district, city, email, phone};
}

/** Our own details. A profile that 0.1.0 saved has legal ones that its workspace lacks. */
export function companyFrom(
  workspace: Workspace,
  profile: RecordOf<'eInvoiceProfiles'> | null,
): Party {
  const details = profile ?? workspace;
  return {
    name: details.legalName ?? workspace.name,
    taxNumber: workspace.taxNumber,
    taxOffice: details.taxOffice,
    address: details.address,
    district: details.district,
    city: details.city,
    email: workspace.email,
    phone: workspace.phone,
    ...(workspace.iban && {iban: workspace.iban}),
  };
}

export async function companyOf(
  records: RecordReader,
  workspace: Workspace,
): Promise<Party> {
  const [profile] = await records.get('eInvoiceProfiles', [workspace.id]);
  return companyFrom(workspace, profile ?? null);
}

/** The order's lines as a document shows them, in today's wording. */
export async function documentLines(
  records: RecordReader,
  order: Order,
): Promise<InvoiceLine[]> {
  const items = await loadItems(
    records,
    order.lines.flatMap(line => line.variantId ?? []),
  );
  return withLineVat(order).map(line => {
    const item = items.get(line.variantId ?? '');
    return {
      id: line.id,
      type: line.type,
      variantId: line.variantId,
      description: item ? itemName(item) : (line.description ?? ''),
      sku: item?.variant.sku ?? null,
      unit: item?.product.unit ?? 'piece',
      qty: line.qty,
      unitPrice: line.unitPrice,
      discountPct: line.discountPct,
      vatRate: line.vatRate,
      lineNet: line.lineNet,
      lineVat: line.lineVat,
      ...(line.discountShare && {discountShare: line.discountShare}),
      ...(line.gross && {gross: line.gross}),
    };
  });
}
