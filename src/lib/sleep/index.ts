export * from './sessions';
export { sleepScore, stageSpans, type StageMinutes, type StageSpan } from './stages';
