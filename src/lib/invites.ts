/** Without 0, O, 1, I and L, nor 2, Z, 5, S, 8, B, U and V, which are taken for each other. */
export const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const INVITE_LENGTH = 6;

export const WRONG_CODES_PER_HOUR = 5;

/** A code as it is stored, whatever case, spaces or dashes it was typed with. */
export const tidyInviteCode = (typed: string) => typed.replace(/[\s-]/g, '').toUpperCase();

export const isInviteCode = (code: string) =>
  code.length === INVITE_LENGTH && [...code].every((character) => INVITE_ALPHABET.includes(character));

/** In two halves, which are easier to read out. */
export const spacedInviteCode = (code: string) => `${code.slice(0, 3)} ${code.slice(3)}`;
