export * from './columns';
export * from './export-rows';
export * from './import-prices';
export * from './price-lines';
