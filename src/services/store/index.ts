export type { SqlDriver, SqlValue } from './driver';
export * from './entries';
export * from './outbox';
export * from './preferences';
export * from './records';
export * from './store';
