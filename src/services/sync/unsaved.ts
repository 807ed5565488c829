import { eq } from 'drizzle-orm';
import isEqual from 'lodash.isequal';
import { MEASURES, type Measure } from '@/lib/growth';
import { babyIdOf, type Entry, type Kind } from '@/lib/records';
import type { Db, Tx } from '../store';
import { unsavedEdits, type UnsavedEdit } from '../store/tables/sync';
import type { Fields } from './server';

/** The words or numbers that a parent typed into a record. */
export function typedInto(entry: Entry): (string | [Measure, number])[] {
  if ('weightKg' in entry)
    return MEASURES.flatMap((measure) => (entry[measure] ? [[measure, entry[measure]]] : []));
  const fields: Fields = { ...entry };
  const words = fields.text ?? fields.question ?? fields.name ?? fields.displayName;
  return words ? [String(words)] : [];
}

export const losesTyping = (mine: Entry, replacement: Entry): boolean =>
  typedInto(mine).length > 0 && !isEqual(typedInto(mine), typedInto(replacement));

export const keepUnsaved = ({ db }: Tx, kind: Kind, entry: Entry, reason: UnsavedEdit['reason']) =>
  db.insert(unsavedEdits).values({ kind, entry, reason, babyId: babyIdOf(entry) });

export const readUnsaved = (db: Db) => db.select().from(unsavedEdits).orderBy(unsavedEdits.id);

export const dismissUnsaved = ({ db }: Tx, id: number) =>
  db.delete(unsavedEdits).where(eq(unsavedEdits.id, id));
