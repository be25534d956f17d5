import type {InferType} from 'yup';
import {
  always,
  defineCommand,
  editFields,
  expectVersion,
  field,
  invalid,
  isTimeZone,
  load,
  revise,
  wrongState,
  type Instant,
  type RecordReader,
  type Role,
} from '../core';
import {
  companyFields,
  NO_COMPANY_DETAILS,
  passToEInvoiceProfile,
  type CompanyDetails,
} from './company-details';

export interface RestoreReview {
  /** Random. It is part of the numbers that are given meanwhile. */
  code: string;
  /** A backup was restored, the data went back some other way, or a device brought numbers after the last review. */
  cause: 'restore' | 'rewind' | 'lateDevice';
  backupAt: Instant | null;
  noticedAt: Instant;
  gatewayAskedAt: Instant | null;
}

export interface Workspace extends CompanyDetails {
  id: string;
  name: string;
  taxNumber: string | null;
  currency: string;
  defaultVat: number;
  /** How the app's forms start a product and a sales order. */
  pricesIncludeVat: boolean;
  timeZone: string;
  eInvoiceAlias: string | null;
  /** The stored image at the head of every PDF, those of older invoices too. */
  logoId?: string | null;
  /** Marks the sample company of `npm run demo`. No request can set it. */
  demo?: true;
  /** Set while it waits for an owner's review, after a restore. */
  review?: RestoreReview | null;
  wasRestored?: true;
  version: number;
  createdAt: Instant;
  updatedAt: Instant;
}

/** A workspace as one of its members sees it. */
export interface JoinedWorkspace extends Workspace {
  role: Role;
}

const workspaceFields = {
  ...companyFields,
  name: field.text(),
  taxNumber: field.taxNumber().nullable(),
  currency: field
    .text(
      field.NAME_LENGTH,
      code =>
        !/^[A-Z]{3}$/.test(code) && {
          en: 'Must be a three-letter currency code, such as TRY',
          tr: 'TRY gibi üç harfli bir para birimi kodu olmalı',
        },
    )
    .transform(field.inCase('toUpperCase')),
  defaultVat: field.percent(),
  pricesIncludeVat: field.flag(),
  timeZone: field.text(
    field.NAME_LENGTH,
    zone =>
      !isTimeZone(zone) && {
        en: 'Must be a time zone, such as Europe/Istanbul',
        tr: 'Europe/Istanbul gibi bir saat dilimi olmalı',
      },
  ),
};

export const newWorkspaceSchema = field.shape({
  ...workspaceFields,
  id: field.id(),
  name: workspaceFields.name.required(),
  currency: workspaceFields.currency.required(),
  defaultVat: workspaceFields.defaultVat.required(),
});
export type NewWorkspace = InferType<typeof newWorkspaceSchema>;

export function foundWorkspace(
  id: string,
  input: NewWorkspace,
  now: Instant,
): Workspace {
  return {
    ...NO_COMPANY_DETAILS,
    taxNumber: null,
    timeZone: 'UTC',
    pricesIncludeVat: false,
    ...input,
    id,
    eInvoiceAlias: null,
    version: 1,
    createdAt: now,
    updatedAt: now,
  };
}

export const AWAITS_REVIEW = {
  en: 'This workspace was restored from a backup. An owner must first finish its review in the app',
  tr: 'Bu çalışma alanı yedekten geri yüklendi. Önce sahibinin uygulamada incelemeyi bitirmesi gerekiyor',
};

export function demandReviewed({review}: Workspace): void {
  if (review) {
    throw wrongState(AWAITS_REVIEW);
  }
}

export async function isCurrencyFixed(records: RecordReader): Promise<boolean> {
  const kinds = ['sales', 'purchase'];
  return (
    (await records.keysInUse('orders', 'kind', kinds)).size > 0 ||
    (await records.keysInUse('accountEntries', 'kind', kinds)).size > 0
  );
}

export const updateWorkspace = defineCommand({
  summary: "Change the workspace's details",
  method: 'PATCH',
  path: '/workspaces/:id',
  collection: 'workspaces',
  permissions: ['administer'],
  schema: field.shape({...editFields, ...workspaceFields}),
  needsConnection: always,
  async run(context, {id, baseVersion, ...edits}): Promise<Workspace> {
    const {records} = context;
    const workspace = await load(records, 'workspaces', id);
    expectVersion(workspace, baseVersion);
    if (
      edits.currency &&
      edits.currency !== workspace.currency &&
      (await isCurrencyFixed(records))
    ) {
      throw invalid({
        currency: {
          en: 'Cannot change once an order or a balance exists',
          tr: 'Sipariş ya da bakiye girildikten sonra değiştirilemez',
        },
      });
    }
    await passToEInvoiceProfile(context, edits);
    return records.put('workspaces', revise(context, workspace, edits));
  },
  queue: {
    title: {en: 'Workspace details', tr: 'Çalışma alanı bilgileri'},
    effect: 'edit',
  },
});
