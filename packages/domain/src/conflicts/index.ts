export * from './content';
export * from './merge';
