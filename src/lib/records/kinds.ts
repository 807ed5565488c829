import * as entries from './entries';
import * as family from './family';
import * as monitoring from './monitoring';
import * as sessions from './sessions';

/** Every kind of record that syncs: the table that holds it and the shape that checks it. */
export const KINDS = {
  user: { table: family.users, shape: family.userShape },
  baby: { table: family.babies, shape: family.babyShape },
  membership: { table: family.memberships, shape: family.membershipShape },
  invite: { table: family.invites, shape: family.inviteShape },
  sensor: { table: monitoring.sensors, shape: monitoring.sensorShape },
  alertRule: { table: monitoring.alertRules, shape: monitoring.alertRuleShape },
  alertEvent: { table: monitoring.alertEvents, shape: monitoring.alertEventShape },
  acknowledgement: { table: monitoring.acknowledgements, shape: monitoring.acknowledgementShape },
  feed: { table: sessions.feeds, shape: sessions.feedShape },
  flow: { table: sessions.flows, shape: sessions.flowShape },
  sleep: { table: sessions.sleeps, shape: sessions.sleepShape },
  measurement: { table: entries.measurements, shape: entries.measurementShape },
  note: { table: entries.notes, shape: entries.noteShape },
  photo: { table: entries.photos, shape: entries.photoShape },
  report: { table: entries.reports, shape: entries.reportShape },
};

export type Kind = keyof typeof KINDS;
export type RecordOf<K extends Kind> = (typeof KINDS)[K]['table']['$inferSelect'];

/** A record before the store stamps it. */
export type Draft<K extends Kind> = Omit<RecordOf<K>, 'ownerId' | 'updatedAt'> & { id: string };

/** All that is left of a deleted record, so that an older edit cannot bring it back. */
export interface Tombstone {
  id: string;
  babyId: string | null;
  ownerId: string;
  updatedAt: number;
  deleted: true;
}

export type Entry<K extends Kind = Kind> = RecordOf<K> | Tombstone;

export const isTombstone = (entry: Entry): entry is Tombstone => 'deleted' in entry;

/** Null for a User, the one kind that belongs to no baby. */
export const babyIdOf = (entry: Entry): string | null => ('babyId' in entry ? entry.babyId : null);
