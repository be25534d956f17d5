export {eInvoiceModule, EInvoiceSection, useEInvoiceBadge} from './e-invoice';
export {
  CancelWarning,
  MarketplaceNotices,
  marketplacesModule,
} from './marketplaces';
