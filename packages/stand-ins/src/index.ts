export * from './device';
export * from './e-invoice';
export * from './marketplaces';
