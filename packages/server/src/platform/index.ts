// What modules are written against.
export * from './callers';
export type * from './database/tables';
export * from './feed-rows';
export * from './feeds';
export * from './http/record-routes';
export * from './http/route';
export type * from './jobs';
export * from './mail';
export type * from './module';
export type {Platform} from './platform';
export type {RateLimit} from './rate-limits';
export {digest, newToken} from './secrets';
export type {Settings} from './settings';
export * from './turns';
export * from './work-thread';
export {appliedKeys} from './writes/first-answers';
export * from './writes/unit';
