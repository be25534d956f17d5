import {Refusal} from './refusal';

export const ROLES = ['owner', 'sales', 'purchasing', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

/** Who may do what. Every active member reads everything but secrets. */
const ROLE_TABLE = {
  editContacts: ['owner', 'sales', 'purchasing'],
  editProducts: ['owner', 'sales', 'purchasing'],
  adjustStock: ['owner', 'purchasing'],
  /** Entering goods in a stock count, which changes nothing until it is posted. */
  countGoods: ['owner', 'sales', 'purchasing'],
  salesOrders: ['owner', 'sales', 'purchasing'],
  overrideShortage: ['owner', 'sales'],
  /** Setting a credit limit, and confirming past it. */
  grantCredit: ['owner'],
  salesInvoices: ['owner', 'sales'],
  /** Purchase orders, purchase invoices and their payments. */
  purchases: ['owner', 'purchasing'],
  /** Team, API keys, integrations, e-invoice profile, workspace settings. */
  administer: ['owner'],
} satisfies Record<string, Role[]>;
export type Permission = keyof typeof ROLE_TABLE;

export function may(role: Role, permission: Permission): boolean {
  return (ROLE_TABLE[permission] as Role[]).includes(role);
}

/** Refuses unless the role has at least one of the permissions. */
export function demand(role: Role, ...permissions: Permission[]): void {
  if (!permissions.some(permission => may(role, permission))) {
    throw new Refusal('FORBIDDEN', {
      en: 'Your role does not allow this',
      tr: 'Rolünüz bu işleme izin vermiyor',
    });
  }
}
