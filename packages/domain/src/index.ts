export * from './accounts';
export * from './catalog';
export * from './commands';
export * from './contacts';
export * from './core';
export * from './integrations';
export * from './invoices';
export * from './orders';
