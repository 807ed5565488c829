import isEqual from 'lodash.isequal';
import { isTombstone } from '@/lib/records';
import { findEntry } from '@/services/store';
import { pictureOf } from './family';

const SHARED_TABLES = [
  'babies',
  'memberships',
  'sensors',
  'alert_events',
  'feeds',
  'flows',
  'sleeps',
  'notes',
  'photos',
];

const contentsOf = (phone) => ({
  ...Object.fromEntries(SHARED_TABLES.map((table) => [table, phone.rows(table)])),
  tombstones: phone.rows('tombstones', 'kind, id'),
  samples: phone.rows('samples', 'seq').map((sample) => ({ ...sample, sensorKey: 0 })),
  pictures: phone.rows('photos').map(({ id }) => pictureOf(phone, id)),
});

/** Notes every save that a phone confirmed, and knows nothing of sync. At the end it checks the phones against them. */
export class Ledger {
  records = new Map();
  seqs = [];

  saved(kind, entry) {
    const key = `${kind} ${entry.id}`;
    this.records.set(key, [...(this.records.get(key) ?? []), entry]);
  }

  /** A record is lost unless a phone holds one of its versions with the latest `updatedAt`. */
  async lostOn(phone) {
    const stored = new Set(phone.rows('samples', 'seq').map(({ seq }) => seq));
    const lost = this.seqs.filter((seq) => !stored.has(seq)).map((seq) => `sample ${seq}`);
    for (const [key, versions] of this.records) {
      const [kind, id] = key.split(' ');
      const held = await phone.store.read((db) => findEntry(db, kind, id));
      const isSaved = versions.some((version) => isEqual(version, held));
      const isLatest = isSaved && versions.every(({ updatedAt }) => updatedAt <= held.updatedAt);
      if (!isLatest || (kind === 'photo' && !isTombstone(held) && !pictureOf(phone, id))) lost.push(key);
    }
    return lost;
  }

  async audit(phones) {
    const [one, other] = phones.map(contentsOf);
    return {
      lost: [...new Set((await Promise.all(phones.map((phone) => this.lostOn(phone)))).flat())],
      unsettled: [
        ...Object.keys(one).filter((table) => !isEqual(one[table], other[table])),
        ...phones.flatMap((phone) => phone.rows('outbox').map(({ id }) => `queued ${id}`)),
        ...phones.flatMap((phone) => phone.faults.map(String)),
      ],
    };
  }
}
