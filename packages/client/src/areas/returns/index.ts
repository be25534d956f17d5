export * from './list-queries';
export * from './sale-queries';
