export * from './draft-invoice';
export * from './e-document';
export * from './e-document-cancelling';
export * from './invoice';
export * from './invoice-commands';
export * from './invoice-content';
export * from './invoice-states';
export * from './payments';
