import { signOut } from 'firebase/auth';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import type { NewAccount } from '@/lib/accountForms';
import { watchIdentity, type Identity } from '@/services/auth/identity';
import { createAccount } from '@/services/auth/passwords';
import { sweepDeletedAccounts } from '@/services/auth/phoneAccounts';
import { eraseAccountData } from './accountData';
import { useCloud } from './cloud';
import { useRequired } from './required';

interface Session {
  /** Null while signed out. */
  identity: Identity | null;
  /** The account has just been made on this phone, so the server has nothing of it to wait for. */
  isNewAccount: boolean;
  signUp(account: NewAccount): Promise<void>;
  /** The account's data, with any unsynced edits, stays on the phone for its return. */
  signOut(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export const useSession = () => useRequired(SessionContext);

/** Holds its children back until it is known whether anyone is signed in. */
export function SessionProvider({ children }: PropsWithChildren) {
  const cloud = useCloud();
  const [identity, setIdentity] = useState<Identity | null>();
  const [newcomer, setNewcomer] = useState<Identity>();
  const userId = identity && identity.id;

  useEffect(() => watchIdentity(cloud.auth, setIdentity), [cloud]);

  useEffect(() => {
    // Without a connection this fails, and the next start tries again.
    if (userId !== undefined) sweepDeletedAccounts(cloud, userId, eraseAccountData).catch(() => undefined);
  }, [cloud, userId]);

  const session = useMemo<Session | null>(() => {
    if (identity === undefined) return null;
    const isNewAccount = newcomer !== undefined && newcomer.id === identity?.id;
    return {
      identity: isNewAccount ? newcomer : identity,
      isNewAccount,
      async signUp(account) {
        const id = await createAccount(cloud.auth, account);
        setNewcomer({ id, email: account.email, displayName: account.displayName });
      },
      signOut: () => signOut(cloud.auth),
    };
  }, [cloud, identity, newcomer]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}
