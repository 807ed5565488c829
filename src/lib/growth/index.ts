export * from './curves';
export * from './percentiles';
export * from './points';
export { DAYS_PER_MONTH, LAST_TABLE_DAY, MEASURES, type Measure } from './tables';
