export * from './account-sources';
export * from './order-source';
