import { Timestamp } from 'firebase/firestore';
import {
  changed,
  CLIENT_KINDS,
  documentOf,
  MEMBER_KINDS,
  packedSamples,
  STAMP,
  tombstoneOf,
} from './documents';

const denied = (name, attempt, userId = 'anna') => ({
  name: `${name} is denied`,
  userId,
  allowed: false,
  ...attempt,
});
const allowed = (name, attempt, userId = 'anna') => ({
  name: `${name} is allowed`,
  userId,
  allowed: true,
  ...attempt,
});

const create = (kind, changes, userId = 'anna') => ({
  set: changed(documentOf(kind, userId, 'new'), changes),
});
const edit = (kind, changes) => ({ set: changed(documentOf(kind, 'anna', 'stored'), changes) });

function underId({ path, fields }, id) {
  return { set: { path: path.replace(/[^/]+$/, id), fields: { ...fields, id } } };
}

const anyKind = (kind) => [
  denied(`${kind}: a forged ownerId`, create(kind, { ownerId: 'anna' }, 'sam'), 'sam'),
  denied(`${kind}: giving it another ownerId`, edit(kind, { ownerId: 'sam' })),
  denied(`${kind}: taking over its ownerId`, edit(kind, { ownerId: 'sam' }), 'sam'),
  denied(`${kind}: an id that is not its document's`, create(kind, { id: 'other' })),
  denied(
    `${kind}: a syncedAt of the phone's choosing`,
    create(kind, { syncedAt: Timestamp.fromMillis(STAMP) }),
  ),
  ...['role', 'inviteCode', 'plan', 'entitlements'].flatMap((field) => [
    denied(
      `${kind}: making one that holds a field ${field}`,
      create(kind, { [field]: 'parent' }, 'sam'),
      'sam',
    ),
    denied(`${kind}: adding a field ${field}`, edit(kind, { [field]: 'parent' })),
  ]),
];

const versioned = (kind) => [
  denied(`${kind}: an older updatedAt than the latest`, edit(kind, { updatedAt: STAMP - 1 })),
  allowed(`${kind}: a repeat of the stored version`, edit(kind, { updatedAt: STAMP })),
];

const derived = (kind) => [
  denied(
    `${kind}: the sensorId of another member's sensor`,
    create(kind, { sensorId: 'mira_anna_PB' }, 'sam'),
    'sam',
  ),
  denied(
    `${kind}: an id that another member's sensor will need`,
    underId(documentOf(kind, 'sam', 'new'), 'mira_anna_PB_next'),
    'sam',
  ),
];

export const OWNERSHIP = [
  ...CLIENT_KINDS.flatMap(anyKind),
  ...CLIENT_KINDS.filter((kind) => kind !== 'sampleBlock').flatMap(versioned),
  ...['baby', ...Object.keys(MEMBER_KINDS)].map((kind) =>
    denied(`${kind}: moving it to the babyId of the owner's other baby`, edit(kind, { babyId: 'twin' })),
  ),
  ...['alertEvent', 'feed', 'flow', 'sleep', 'sampleBlock'].flatMap(derived),

  denied(
    'note: other content as a repeat of the stored updatedAt',
    edit('note', { updatedAt: STAMP, text: 'Other' }),
  ),
  denied('note: an edit from before its deletion', {
    set: changed(documentOf('note', 'anna', 'deleted'), { updatedAt: STAMP }),
  }),
  allowed('note: undoing its deletion', {
    set: changed(documentOf('note', 'anna', 'deleted'), { updatedAt: STAMP + 2 }),
  }),
  denied('note: a tombstone that holds its text', {
    set: changed(tombstoneOf('note', 'anna', 'stored'), { text: 'Rash' }),
  }),
  denied('note: a tombstone that is not deleted', {
    set: changed(tombstoneOf('note', 'anna', 'stored'), { deleted: false }),
  }),
  denied('note: an id with other characters', underId(documentOf('note', 'anna', 'new'), 'a..b')),
  denied(
    "alertEvent: a tombstone in the way of another member's next alert",
    underId(tombstoneOf('alertEvent', 'sam', 'new'), 'mira_anna_PB_next'),
    'sam',
  ),
  denied(
    "alertRule: the id of another member's version",
    underId(documentOf('alertRule', 'sam', 'new'), 'mira_spo2_anna'),
    'sam',
  ),
  denied(
    "acknowledgement: the id of another member's",
    underId(documentOf('acknowledgement', 'anna', 'new'), 'mira_anna_PB_new_sam'),
  ),
  denied("user: making one under another's userId", underId(documentOf('user', 'eve'), 'sam'), 'eve'),
  denied('baby: bringing back one of the deleted babies', { set: documentOf('baby', 'anna', 'gone') }),
  allowed('baby: its owner reading it before the membership is made', { get: 'babies/unannounced' }),
  denied('note: writing it before the membership is made', {
    set: {
      path: 'babies/unannounced/notes/anna-new',
      fields: create('note', { babyId: 'unannounced' }).set.fields,
    },
  }),
  denied('sampleBlock: dropping stored samples', edit('sampleBlock', { samples: packedSamples(1) })),
  allowed('membership: listing one’s own', { list: 'memberships', where: ['userId', '==', 'rita'] }, 'rita'),
  denied(
    'membership: listing another person’s',
    { list: 'memberships', where: ['userId', '==', 'anna'] },
    'sam',
  ),
  denied('membership: listing all', { list: 'memberships' }),
];
