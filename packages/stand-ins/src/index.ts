export * from './e-invoice';
export * from './marketplaces';
