import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';
import type { CallRefusal } from '@/lib/serverCalls';

export const refusal = (reason: CallRefusal) => new HttpsError('failed-precondition', reason, reason);

export const signedOut = () => new HttpsError('unauthenticated', 'Sign in first.');

export function callerOf({ auth }: CallableRequest): string {
  if (!auth) throw signedOut();
  return auth.uid;
}

export function inputOf<Input>({ data }: CallableRequest, shape: z.ZodType<Input>): Input {
  const input = shape.safeParse(data);
  if (!input.success) throw new HttpsError('invalid-argument', input.error.message);
  return input.data;
}
