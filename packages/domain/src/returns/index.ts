export * from './picks';
export * from './return';
export * from './return-credit';
export * from './return-commands';
export * from './return-entry';
export * from './return-goods';
export * from './returnable';
export * from './take-back';
