export * from './customer-queries';
export * from './list-queries';
export * from './repricing-run';
