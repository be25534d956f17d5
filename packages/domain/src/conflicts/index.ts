export * from './content';
export * from './inputs';
export * from './merge';
