export * from './customer-prices';
export * from './list-prices';
export * from './price-changes';
export * from './price-list';
export * from './price-rows';
export * from './price-rule';
export * from './repricing-plan';
export * from './sheet';
