export * from './backup-state';
export * from './review';
export * from './series-list';
