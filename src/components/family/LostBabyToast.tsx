import { useEffect, useRef } from 'react';
import { useToast } from '@/components/shared';
import { useBabies } from '@/hooks/useFamily';
import type { Baby } from '@/lib/records';
import { t } from '@/locales';

/** A baby can be deleted, or a member removed, from another phone. It must not just vanish from this one. */
export function LostBabyToast() {
  const toast = useToast();
  const babies = useBabies().data;
  const before = useRef<Baby[]>([]);
  useEffect(() => {
    if (!babies) return;
    const lost = before.current.find(({ id }) => !babies.some((baby) => baby.id === id));
    if (lost) toast(t('settings.baby.gone', { name: lost.name }));
    before.current = babies;
  }, [babies, toast]);
  return null;
}
