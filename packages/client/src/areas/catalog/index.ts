export * from './product-queries';
export * from './queries';
