import { Bytes, serverTimestamp } from 'firebase/firestore';
import { documentPath } from '@/lib/records/cloud';

export const STAMP = Date.parse('2026-06-15T10:00:00Z');

/** Anna made Mira and Sam joined. Rita was removed, and Eve has only a baby of her own. */
export const PEOPLE = {
  'the owner': 'anna',
  'another member': 'sam',
  'a removed member': 'rita',
  'a stranger': 'eve',
  'someone signed out': null,
};

export const bytes = (length) => Bytes.fromUint8Array(new Uint8Array(length));

export const packedSamples = (count, first = 0) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [first + index, '1781517600,128,364,100,0,1']),
  );

const fromSensor = (userId, name) => ({ id: `mira_${userId}_PB_${name}`, sensorId: `mira_${userId}_PB` });
const session = { startAt: STAMP, endAt: STAMP, ongoing: false };

/** A well-formed record of each kind that members write under a baby, for its owner and a name for its id. */
export const MEMBER_KINDS = {
  sensor: (userId, name) => ({
    ...{ id: `mira_${userId}_${name}`, kind: 'body', hardwareId: 'PB-1', name: 'Sock', firmware: '1.2' },
    ...{ batteryPct: 70, lastSeenAt: STAMP, state: 'connected' },
  }),
  alertRule: (userId, name) => ({
    id: `mira_${name}_${userId}`,
    metric: 'skinTemp',
    enabled: true,
    low: 35.5,
    high: 38,
  }),
  alertEvent: (userId, name) => ({
    ...fromSensor(userId, name),
    ...{ metric: 'heartRate', side: 'high', value: 170, extreme: 175, limit: 160 },
    ...{ startAt: STAMP, endedAt: null, firings: 1, firedAt: STAMP, missed: false },
  }),
  acknowledgement: (userId, name) => ({
    id: `mira_anna_PB_${name}_${userId}`,
    eventId: `mira_anna_PB_${name}`,
  }),
  feed: (userId, name) => ({
    ...fromSensor(userId, name),
    ...{ ...session, source: 'bottle', initialMl: 120, suckedMl: 70.5 },
    ...{ avgFlowMlMin: 8, peakFlowMlMin: 9.5, liquidTempC: 37, score: 92 },
  }),
  flow: (userId, name) => ({ ...fromSensor(userId, name), packed: 'abc' }),
  sleep: (userId, name) => ({
    ...fromSensor(userId, name),
    ...{ ...session, awakeMin: 1, lightMin: 1, deepMin: 1, remMin: 1, score: 63, stages: 'ldra' },
  }),
  measurement: () => ({ date: '2026-06-15', weightKg: 4.5, heightCm: null, headCm: null }),
  note: () => ({ text: 'Rash on arm', photoIds: ['a', 'b'], createdAt: STAMP }),
  photo: () => ({ noteId: 'note', width: 4, height: 3, jpeg: bytes(10) }),
  report: () => ({
    ...{ from: '2026-06-01', to: '2026-06-15', sections: ['growth'], earlierGrowth: false },
    ...{ question: '', fileName: 'Mira.pdf', createdAt: STAMP },
  }),
  sampleBlock: (userId, name) => ({ ...fromSensor(userId, name), samples: packedSamples(2), progress: '[]' }),
};

const CONTENTS = {
  ...MEMBER_KINDS,
  user: (userId) => ({
    ...{ id: userId, email: `${userId}@example.com`, displayName: userId },
    ...{ disclaimerAcceptedAt: null, units: 'metric', pushToken: null },
  }),
  baby(_, name) {
    const id = name === 'stored' ? 'mira' : name;
    return {
      id,
      babyId: id,
      name: 'Mira',
      birthDate: '2026-05-01',
      dueDate: null,
      sex: 'female',
      createdAt: STAMP,
    };
  },
};

export const CLIENT_KINDS = Object.keys(CONTENTS);

export const without = (fields, name) =>
  Object.fromEntries(Object.entries(fields).filter(([key]) => key !== name));

/** The document as the app would write it. The one named `stored` is on the server already, an edit earlier. */
export function documentOf(kind, ownerId, name) {
  const envelope = {
    ownerId,
    babyId: 'mira',
    updatedAt: STAMP + 1,
    happenedAt: STAMP,
    syncedAt: serverTimestamp(),
  };
  const lacks = { user: 'babyId', sampleBlock: 'updatedAt' }[kind];
  const fields = { id: `${ownerId}-${name}`, ...without(envelope, lacks), ...CONTENTS[kind](ownerId, name) };
  return { path: documentPath(kind, fields.id, 'mira'), fields };
}

export function tombstoneOf(kind, ownerId, name) {
  const { path, fields } = documentOf(kind, ownerId, name);
  const { id, babyId, happenedAt, syncedAt } = fields;
  return { path, fields: { id, babyId, ownerId, happenedAt, syncedAt, updatedAt: STAMP + 1, deleted: true } };
}

export const changed = ({ path, fields }, changes) => ({ path, fields: { ...fields, ...changes } });

export const membershipOf = (babyId, userId, role) => ({
  path: `memberships/${babyId}_${userId}`,
  fields: {
    id: `${babyId}_${userId}`,
    babyId,
    userId,
    role,
    displayName: userId,
    ownerId: 'server',
    updatedAt: STAMP,
  },
});

export const INVITE = 'babies/mira/invites/mira';

/** What the server keeps for itself, and where a plan or an entitlement might one day be kept. */
export const SERVER_PATHS = [
  'inviteCodes/K7M2QX',
  'joinAttempts/anna',
  'deletedBabies/gone',
  'babies/mira/pushes/anna',
  'babies/mira/roles/anna',
  'plans/anna',
  'entitlements/anna',
  'users/anna/entitlements/plus',
];

function stored(kind, ownerId) {
  const document = documentOf(kind, ownerId, 'stored');
  return kind === 'sampleBlock' ? document : changed(document, { updatedAt: STAMP });
}

/** What the server holds before each attempt, by path. */
export const STORED = Object.fromEntries(
  [
    ...CLIENT_KINDS.map((kind) => stored(kind, 'anna')),
    ...Object.keys(MEMBER_KINDS).map((kind) => stored(kind, 'rita')),
    tombstoneOf('note', 'anna', 'deleted'),
    documentOf('baby', 'anna', 'unannounced'),
    membershipOf('mira', 'anna', 'parent'),
    membershipOf('mira', 'sam', 'caregiver'),
    membershipOf('twin', 'anna', 'parent'),
    membershipOf('noor', 'eve', 'parent'),
    ...[INVITE, ...SERVER_PATHS].map((path) => ({ path, fields: { babyId: 'mira', ownerId: 'anna' } })),
  ].map(({ path, fields }) => [path, fields]),
);
