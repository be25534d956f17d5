export * from './dashboard';
export * from './first-steps';
