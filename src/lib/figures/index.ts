export * from './feeding';
export * from './growth';
export * from './sleep';
export * from './types';
export * from './vitals';
