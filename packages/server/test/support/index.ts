export * from './client';
export * from './test-server';
