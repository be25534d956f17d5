export * from './ageing';
export * from './ranges';
export * from './report';
export * from './accountant-rows';
export * from './rankings';
export * from './vat-report';
