import { z } from 'zod';

// An id becomes part of a Firestore path, so it may hold no slash.
const id = z.string().regex(/^[\w-]{1,128}$/);

/** What the app may ask of the Cloud Functions. */
export const CALL_INPUTS = {
  joinBaby: z.object({ code: z.string().max(64) }),
  removeMember: z.object({ babyId: id, userId: id }),
  deleteBaby: z.object({ babyId: id }),
  findDeletedAccounts: z.object({ userIds: z.array(id).max(100) }),
};

export type CallName = keyof typeof CALL_INPUTS;
export type CallInput<Name extends CallName> = z.infer<(typeof CALL_INPUTS)[Name]>;

export interface CallResults {
  joinBaby: { babyId: string };
  removeMember: void;
  deleteBaby: void;
  findDeletedAccounts: { userIds: string[] };
}

/** Why a function declined. It travels as the error's details, and the app puts it into words. */
export const callRefusal = z.enum(['wrongCode', 'tooManyTries', 'notOwner', 'ownerStays']);
export type CallRefusal = z.infer<typeof callRefusal>;
