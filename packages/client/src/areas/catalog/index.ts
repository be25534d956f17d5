export * from './product-queries';
export * from './queries';
export * from './tables';
