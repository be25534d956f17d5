export type {EditingState} from './editing-state';
export * from './list-queries';
export * from './order-editing';
export * from './order-queries';
export * from './recent-services';
