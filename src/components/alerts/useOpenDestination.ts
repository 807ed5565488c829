import { router } from 'expo-router';
import { useClearTheWay } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useStoreAction } from '@/hooks/useStoreAction';
import { showBaby } from '@/services/family/babies';
import type { Destination } from '@/services/notify/types';

/** Opens a baby's vital, or their Today screen, switching to that baby first. */
export function useOpenDestination() {
  const shownId = useBaby().id;
  const clearTheWay = useClearTheWay();
  const { mutateAsync: switchTo } = useStoreAction(showBaby);
  return async ({ babyId, metric }: Destination) => {
    const changesBaby = babyId !== shownId;
    if (!(await clearTheWay({ changesBaby }))) return;
    if (changesBaby) await switchTo(babyId);
    if (metric) router.navigate(`/vital/${metric}`);
    else router.dismissTo('/');
  };
}
