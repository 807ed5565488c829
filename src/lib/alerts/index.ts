export * from './episodes';
export * from './events';
export * from './limits';
