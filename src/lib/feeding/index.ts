export * from './flow';
export * from './score';
export * from './session';
export * from './spells';
