export * from './balances';
export * from './catalog';
export * from './contacts';
export * from './documents';
export * from './integrations';
export * from './invoices';
export * from './orders';
export * from './reports';
