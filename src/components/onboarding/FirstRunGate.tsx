import { router } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { UserContext } from '@/context/account';
import { useArrival } from '@/context/arrival';
import { BabyContext } from '@/context/baby';
import { useSession } from '@/context/session';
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
  const { takeRoute } = useArrival();
  const babyAdded = useRef(false);
  const { data, error, refetch } = useStoreQuery(['account'], async (db) => ({
    user: await findRecord(db, 'user', identity.id),
    baby: await readShownBaby(db),
    known: await accountKnown.read(db),
  }));
  const ready = Boolean(data?.user?.disclaimerAcceptedAt && data.baby);

  useEffect(() => {
    if (!ready) return;
    const asked = takeRoute();
    const route = babyAdded.current ? '/pairing?first=1' : asked;
    babyAdded.current = false;
    if (route) router.push(route);
  }, [ready, takeRoute]);

  if (!data) return <OpeningScreen error={error} onRetry={refetch} />;
  const { user, baby, known } = data;
  // On a new phone, what is missing here may only be on its way.
  if (!ready && !known && !isNewAccount) return <FetchingScreen />;
  if (!user?.disclaimerAcceptedAt) return <NoticeScreen identity={identity} />;
  return (
    <UserContext value={user}>
      {baby ? (
        <BabyContext value={baby}>{children}</BabyContext>
      ) : (
        <FirstBabyScreen onAdded={() => (babyAdded.current = true)} />
      )}
    </UserContext>
  );
}
