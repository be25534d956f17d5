export * from './draft-queries';
export * from './queries';
