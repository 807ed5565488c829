export * from './columns';
export * from './entries';
export * from './family';
export * from './kinds';
export * from './monitoring';
export * from './sessions';
