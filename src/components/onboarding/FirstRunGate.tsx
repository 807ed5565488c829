import { router } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { UserContext } from '@/context/account';
import { BabyContext } from '@/context/baby';
import { useSession } from '@/context/session';
import { useSync } from '@/context/sync';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import type { Identity } from '@/services/auth/identity';
import { readShownBaby } from '@/services/family/babies';
import { findRecord } from '@/services/store';
import { accountKnown } from '@/services/sync/engine';
import { FirstBabyScreen } from './FirstBabyScreen';
import { NoticeScreen } from './NoticeScreen';
import { FetchingScreen, OpeningScreen } from './WaitingScreens';

/**
 * Provides the user and the shown baby. Until there are both, it draws the missing step in place
 * of the navigator: no route or link can get past it, and the one that was asked for opens afterwards.
 */
export function FirstRunGate({ identity, children }: PropsWithChildren<{ identity: Identity }>) {
  const { isNewAccount } = useSession();
  const { offline } = useSync();
  const [addedId, setAddedId] = useState<string>();
  const { data, error, refetch } = useStoreQuery(['account'], async (db) => ({
    user: await findRecord(db, 'user', identity.id),
    baby: await readShownBaby(db),
    known: await accountKnown.read(db),
  }));

  const needsPairing = addedId !== undefined && addedId === data?.baby?.id;
  useEffect(() => {
    if (!needsPairing) return;
    router.push('/pairing?first=1');
    return () => setAddedId(undefined);
  }, [needsPairing]);

  if (!data) return <OpeningScreen error={error} onRetry={refetch} />;
  const { user, baby, known } = data;
  const accepted = user?.disclaimerAcceptedAt != null;
  // On a new phone, what is missing here may only be on its way.
  if (!(accepted && baby) && !known && !isNewAccount) return <FetchingScreen offline={offline} />;
  if (!accepted) return <NoticeScreen identity={identity} />;
  return (
    <UserContext value={user}>
      {baby ? <BabyContext value={baby}>{children}</BabyContext> : <FirstBabyScreen onAdded={setAddedId} />}
    </UserContext>
  );
}
