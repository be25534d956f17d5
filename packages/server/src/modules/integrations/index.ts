export {marketplaces} from './marketplaces';
export {cancellationOutcome, eInvoices} from './e-invoice';
