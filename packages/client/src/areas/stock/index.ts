export * from './count-queries';
export * from './reorder-queries';
