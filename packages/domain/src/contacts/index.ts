export * from './contact';
export * from './sales-terms';
export * from './tax-number';
