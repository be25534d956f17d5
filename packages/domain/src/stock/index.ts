export * from './count-commands';
export * from './count-entries';
export * from './count-line';
export * from './reorder';
export * from './stock-count';
