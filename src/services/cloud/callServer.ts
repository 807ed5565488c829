import { FunctionsError, httpsCallable } from 'firebase/functions';
import { SECOND } from '@/lib/days';
import { Refusal } from '@/lib/refusal';
import { callRefusal, type CallInput, type CallName, type CallResults } from '@/lib/serverCalls';
import { t } from '@/locales';
import type { Cloud } from './connect';

export async function callServer<Name extends CallName>(
  { functions }: Cloud,
  name: Name,
  input: CallInput<Name>,
): Promise<CallResults[Name]> {
  const call = httpsCallable<CallInput<Name>, CallResults[Name]>(functions, name, { timeout: 30 * SECOND });
  try {
    return (await call(input)).data;
  } catch (cause) {
    // The SDK reports a dead network and a failed server alike, as "internal".
    const reason = callRefusal.safeParse(cause instanceof FunctionsError && cause.details).data;
    throw new Refusal(t(`account.server.${reason ?? 'unreachable'}`), { cause });
  }
}
