export * from './group-queries';
export * from './product-queries';
export * from './queries';
export * from './label-queries';
