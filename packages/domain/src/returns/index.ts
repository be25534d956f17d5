export * from './picks';
export * from './return';
export * from './return-credit';
