export * from './account-queries';
export * from './ageing-queries';
export * from './cheque-queries';
