export * from './api-user';
export * from './test-server';
