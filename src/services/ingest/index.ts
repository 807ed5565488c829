export { readActivity } from './activity';
export { deleteFeed, readFlow, rescoreFeeds, restoreFeed } from './feedRecords';
export { ingestPackets, settle } from './packets';
export { placeSamples } from './pulled';
export { backfillFrom } from './runs';
export { readSampleBlock, readSamples, sampleBlockId } from './samples';
