import type {Versioned} from '../core';

/** One for a workspace, under the workspace's id. Its API key is not in it. */
export interface EInvoiceProfile extends Versioned {
  legalName: string;
  taxOffice: string;
  address: string;
  district: string;
  city: string;
  alias: string;
  eInvoiceSeries: string;
  eArchiveSeries: string;
}
