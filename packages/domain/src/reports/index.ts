export * from './ageing';
export * from './ranges';
export * from './report';
