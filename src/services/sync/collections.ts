import type { CloudKind } from '@/lib/records/cloud';

/** The kinds that grow with a baby's life, and so are pulled a page at a time. */
export type PulledKind = Exclude<CloudKind, 'user' | 'baby' | 'membership' | 'invite'>;

interface Paging {
  /** The first page of history, sized to hold about a day. */
  first: number;
  page: number;
  /** What a report needs of it: all, whatever its range; the part in its range; or none. History comes in this order. */
  need: 'all' | 'range' | 'none';
}

export const PAGING: Record<PulledKind, Paging> = {
  sensor: { first: 6, page: 50, need: 'all' },
  alertRule: { first: 8, page: 50, need: 'all' },
  measurement: { first: 50, page: 50, need: 'all' },
  sampleBlock: { first: 26, page: 48, need: 'range' },
  feed: { first: 10, page: 100, need: 'range' },
  sleep: { first: 8, page: 100, need: 'range' },
  alertEvent: { first: 4, page: 100, need: 'range' },
  acknowledgement: { first: 4, page: 100, need: 'range' },
  note: { first: 50, page: 50, need: 'none' },
  report: { first: 50, page: 50, need: 'none' },
  flow: { first: 10, page: 24, need: 'none' },
  photo: { first: 6, page: 4, need: 'none' },
};

/**
 * The order of a new member's first pages for today's screen. Readings come after the records whose progress
 * they carry, and acknowledgements before events, so that one already answered does not ring.
 */
export const FOR_TODAY: PulledKind[][] = [
  ['sensor', 'alertRule', 'acknowledgement'],
  ['alertEvent', 'feed', 'sleep'],
  ['sampleBlock'],
];

export const PULLED_KINDS = Object.keys(PAGING) as PulledKind[];

export const FOR_LATER = PULLED_KINDS.filter((kind) => !FOR_TODAY.flat().includes(kind));

export const REPORTED_KINDS = PULLED_KINDS.filter((kind) => PAGING[kind].need !== 'none');
