export * from './fake-api';
export * from './node-platform';
