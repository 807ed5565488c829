export * from './admit';
export { showsWrongClock } from './clock';
export * from './decode';
export * from './runs';
