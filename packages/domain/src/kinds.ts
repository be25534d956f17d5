import * as accounts from './accounts/kinds';
import * as balances from './balances/kinds';
import * as catalog from './catalog/kinds';
import * as contacts from './contacts/kinds';
import type {Collection, Kinds, RecordReader} from './core';
import * as integrations from './integrations/kinds';
import * as invoices from './invoices/kinds';
import * as numbering from './numbering/kinds';
import * as orders from './orders/kinds';
import * as prices from './prices/kinds';
import * as returns from './returns/kinds';
import * as stock from './stock/kinds';

const DECLARED = {
  ...accounts,
  ...contacts,
  ...catalog,
  ...prices,
  ...orders,
  ...invoices,
  ...balances,
  ...integrations,
  ...numbering,
  ...stock,
  ...returns,
};
type Declared = typeof DECLARED;

declare module './core/records' {
  interface DeclaredKinds extends Declared {}
}

/** Everything that a workspace holds. A kind's name is stored, so it never changes. */
export const KINDS: Kinds = DECLARED;

export const COLLECTIONS = Object.keys(KINDS) as Collection[];
export const DEVICE_COLLECTIONS = COLLECTIONS.filter(
  collection => KINDS[collection].onDevices,
);

export const NO_RECORDS: RecordReader = {
  kinds: KINDS,
  get: async () => [],
  find: async () => [],
  startingWith: async () => [],
  keysInUse: async () => new Set(),
};
