// The variant editor's model: pure functions from one draft to the next.
export * from './draft';
export * from './draft-checks';
export * from './edit-options';
export * from './edit-rows';
export * from './edit-values';
export * from './suggested-skus';
export * from './typed-values';
