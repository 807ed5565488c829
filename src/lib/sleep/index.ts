export * from './sessions';
export { countStages, sleepScore, stageSpans, type StageMinutes } from './stages';
