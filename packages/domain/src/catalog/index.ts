export * from './product';
export * from './product-commands';
export * from './product-schemas';
export * from './stock';
export * from './unique-codes';
export * from './variant-set';
