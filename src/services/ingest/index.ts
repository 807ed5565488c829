export { readActivity } from './activity';
export { deleteFeed, readFlow, rescoreFeeds, restoreFeed, type DeletedFeed } from './feedRecords';
export { ingestPackets, settle, type Ingested } from './packets';
export { placeSamples } from './pulled';
export { backfillFrom } from './runs';
export { readSampleBlock, readSamples, sampleBlockId } from './samples';
