export * from './sessions';
export { countStages, sleepScore, stageSpans, type StageMinutes, type StageSpan } from './stages';
