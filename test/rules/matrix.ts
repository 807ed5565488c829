import {
  changed,
  documentOf,
  INVITE,
  MEMBER_KINDS,
  membershipOf,
  PEOPLE,
  SERVER_PATHS,
  tombstoneOf,
} from './documents';

const MEMBERS = ['anna', 'sam'];
const SIGNED_IN = ['anna', 'sam', 'rita', 'eve'];

/** Every operation by every person. `may` lists who is allowed each, and nobody else is. */
function everyoneTries(name, may, documentsFor) {
  return Object.entries(PEOPLE).flatMap(([person, userId]) => {
    const { stored, fresh, tombstone, where } = documentsFor(userId ?? 'anna');
    const attempts = {
      create: { set: fresh, creates: true },
      read: { get: stored.path },
      list: { list: stored.path.replace(/\/[^/]+$/, ''), where },
      update: { set: stored },
      delete: { delete: stored.path },
      ...(tombstone && { 'mark as deleted': { set: tombstone } }),
    };
    return Object.entries(attempts).map(([operation, attempt]) => {
      const allowed = may[operation]?.includes(userId) ?? false;
      return {
        name: `${name}: ${person} may ${allowed ? '' : 'not '}${operation}`,
        userId,
        allowed,
        ...attempt,
      };
    });
  });
}

function memberRecords(kind) {
  const lasting = ['acknowledgement', 'sampleBlock'].includes(kind);
  const may = {
    create: MEMBERS,
    read: MEMBERS,
    list: MEMBERS,
    update: ['anna'],
    'mark as deleted': lasting ? [] : ['anna'],
  };
  return everyoneTries(kind, may, (userId) => {
    // A removed member tries what they wrote themselves.
    const author = userId === 'rita' ? 'rita' : 'anna';
    return {
      stored: documentOf(kind, author, 'stored'),
      tombstone: tombstoneOf(kind, author, 'stored'),
      fresh: documentOf(kind, userId, 'new'),
    };
  });
}

/** Shaped as a record that the rules accept elsewhere, so that only the place can be what denies it. */
const serverDocuments = (path) => (userId) => {
  const at = (place) => ({
    path: place,
    fields: changed(tombstoneOf('note', userId, ''), { id: place.split('/').at(-1) }).fields,
  });
  return { stored: at(path), fresh: at(`${path}-new`) };
};

export const MATRIX = [
  ...everyoneTries('user', { create: SIGNED_IN, read: ['anna'], update: ['anna'] }, (userId) => ({
    stored: documentOf('user', 'anna'),
    fresh: documentOf('user', userId),
  })),
  ...everyoneTries('baby', { create: SIGNED_IN, read: MEMBERS, update: ['anna'] }, (userId) => ({
    stored: documentOf('baby', 'anna', 'stored'),
    tombstone: tombstoneOf('baby', 'anna', 'stored'),
    fresh: documentOf('baby', userId, 'new'),
  })),
  ...everyoneTries('membership', { read: MEMBERS, list: MEMBERS }, (userId) => ({
    stored: membershipOf('mira', 'sam', 'parent'),
    fresh: membershipOf('unannounced', userId, 'parent'),
    where: ['babyId', '==', 'mira'],
  })),
  ...everyoneTries('invite', { read: MEMBERS }, serverDocuments(INVITE)),
  ...SERVER_PATHS.flatMap((path) => everyoneTries(path, {}, serverDocuments(path))),
  ...Object.keys(MEMBER_KINDS).flatMap(memberRecords),
];
