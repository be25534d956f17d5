export * from './e-document';
export * from './invoice';
export * from './invoice-commands';
export * from './invoice-content';
export * from './invoice-states';
export * from './payments';
