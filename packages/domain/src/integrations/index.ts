export * from './carriers';
export * from './e-invoice-content';
export * from './e-invoice-obstacles';
export * from './e-invoice-profile';
export * from './e-invoice-states';
export * from './marketplaces';
