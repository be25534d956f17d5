export * from './buyers';
export * from './import-order';
export * from './integration';
export * from './listings';
export * from './order-attention';
export * from './reported-order';
