export * from './order-source';
