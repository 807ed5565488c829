export * from './contents';
export * from './growth';
export * from './sessions';
export * from './vitals';
