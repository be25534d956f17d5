export {marketplaces} from './marketplaces';
export {
  cancellationOutcome,
  eInvoices,
  lastCountsAtGateway,
  ublOf,
} from './e-invoice';
