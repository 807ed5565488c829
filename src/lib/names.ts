import { MAX_NAME_LENGTH } from './records';

interface SignIn {
  displayName?: string | null;
  email?: string;
}

/** What to call someone until they choose a name. Signing in by link never asks for one. */
export function startingName({ displayName, email = '' }: SignIn): string {
  const word = /[^@.+_]+/.exec(email)?.[0] ?? '?';
  return (displayName || word.charAt(0).toUpperCase() + word.slice(1)).slice(0, MAX_NAME_LENGTH);
}

// Keyboards differ in the case, apostrophes and accent encoding that they produce for one name.
const plain = (name: string) =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();

export const isSameName = (one: string, other: string) => plain(one) === plain(other);
