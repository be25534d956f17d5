export {
  EInvoiceStandIn,
  type EInvoiceFault,
  type EInvoiceStandInOptions,
} from './e-invoice-stand-in';
export type {HeldDocument, Verdict} from './held-document';
