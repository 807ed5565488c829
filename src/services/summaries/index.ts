export { readPooled } from './months';
export { readSummaries } from './read';
export { recutSummaries, summarizeSamples } from './update';
