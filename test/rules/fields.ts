import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_NOTE_PHOTOS,
  MAX_PHOTO_BYTES,
  MAX_QUESTION_LENGTH,
} from '@/lib/records';
import { bytes, changed, CLIENT_KINDS, documentOf, packedSamples, without } from './documents';

// Three bytes each, so that a limit which counted bytes would show.
const text = (length) => '雨'.repeat(length);
const emoji = (length) => '🐣'.repeat(length);

/** Each limit, with a way to make a value of any size. */
const LIMITS = [
  ['user', 'email', 320, text],
  ['user', 'displayName', MAX_NAME_LENGTH, emoji],
  ['user', 'pushToken', 4096, text],
  ['baby', 'name', MAX_NAME_LENGTH, emoji],
  ['sensor', 'name', MAX_NAME_LENGTH, emoji],
  ['sensor', 'hardwareId', 512, text],
  ['sensor', 'firmware', 512, text],
  ['flow', 'packed', 900_000, (length) => 'a'.repeat(length)],
  ['flow', 'sensorId', 256, (length) => 'sam_'.padEnd(length, 'a')],
  ['sleep', 'stages', 20_000, text],
  ['note', 'text', MAX_NOTE_LENGTH, emoji],
  ['note', 'photoIds', MAX_NOTE_PHOTOS, (count) => Array(count).fill('photo')],
  ['note', 'photoIds', 1536, (length) => [text(length)]],
  ['photo', 'noteId', 256, text],
  ['photo', 'jpeg', MAX_PHOTO_BYTES, bytes],
  ['report', 'question', MAX_QUESTION_LENGTH, emoji],
  ['report', 'fileName', 255, text],
  ['report', 'sections', 4, (count) => Array(count).fill('sleep')],
  ['sampleBlock', 'samples', 60, (count) => packedSamples(count, 3e10)],
  ['sampleBlock', 'samples', 2400, (length) => ({ 1: '1'.repeat(length) })],
  ['sampleBlock', 'progress', 100_000, text],
];

const MALFORMED = [
  ['user', { units: 'nautical' }],
  ['baby', { sex: 'unknown' }],
  ['baby', { birthDate: '1 May 2026' }],
  ['sensor', { state: 'lost' }],
  ['alertRule', { metric: 'mood' }],
  ['feed', { score: 92.5 }],
  ['note', { updatedAt: 1.5 }],
  ['report', { sections: ['notes'] }],
  ['sampleBlock', { samples: {} }],
  ['sampleBlock', { samples: { plan: '1,,,,,' } }],
  ['sampleBlock', { samples: { 1: 'plus' } }],
  ['sampleBlock', { samples: { 1: { plan: 'plus' } } }],
];

const BLANKS = [
  [
    'feed',
    { sensorId: null, initialMl: null, suckedMl: null, avgFlowMlMin: null, peakFlowMlMin: null, score: null },
  ],
  ['sleep', { sensorId: null, stages: null }],
  ['alertEvent', { value: null, extreme: null, limit: null }],
  ['note', { text: '', photoIds: [] }],
  ['sampleBlock', { samples: { 1: '1781517600,,,,,' } }],
];

function write(kind, what, allowed, alter) {
  const name = `${kind}: ${what} is ${allowed ? 'allowed' : 'denied'}`;
  return { name, userId: 'sam', allowed, set: alter(documentOf(kind, 'sam', 'new')) };
}

const withValues = (changes) => (document) => changed(document, changes);

const eachField = (kind) =>
  Object.keys(documentOf(kind, 'sam', 'new').fields).flatMap((field) => [
    write(
      kind,
      `${field} of the wrong type`,
      false,
      withValues({ [field]: field === 'photoIds' ? 7 : [true] }),
    ),
    write(kind, `leaving out ${field}`, false, ({ path, fields }) => ({
      path,
      fields: without(fields, field),
    })),
  ]);

export const FIELDS = [
  ...CLIENT_KINDS.flatMap(eachField),
  ...LIMITS.flatMap(([kind, field, limit, ofSize]) =>
    [limit, limit + 1].map((size) =>
      write(kind, `${field} of size ${size}`, size === limit, withValues({ [field]: ofSize(size) })),
    ),
  ),
  ...MALFORMED.map(([kind, values]) => write(kind, JSON.stringify(values), false, withValues(values))),
  ...BLANKS.map(([kind, values]) =>
    write(kind, `a blank ${Object.keys(values).join(', ')}`, true, withValues(values)),
  ),
];
