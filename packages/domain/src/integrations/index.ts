export * from './e-invoice-profile';
export * from './marketplaces';
