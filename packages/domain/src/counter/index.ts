export * from './quick-sales';
export * from './walk-in';
