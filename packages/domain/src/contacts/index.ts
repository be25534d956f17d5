export * from './contact';
export * from './tax-number';
