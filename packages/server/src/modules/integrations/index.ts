export {marketplaces} from './marketplaces';
export {cancellationOutcome, eInvoices, lastCountsAtGateway} from './e-invoice';
