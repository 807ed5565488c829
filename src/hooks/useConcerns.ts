import { router } from 'expo-router';
import { useCallback, useContext } from 'react';
import { useBaby } from '@/context/baby';
import { OverviewContext } from '@/context/monitor';
import { aboutBaby, alertWording, noticeId, noticeWording, type Notice, type Wording } from '@/lib/concerns';
import { MINUTE } from '@/lib/days';
import type { Alert } from '@/services/alerts';
import { showBaby } from '@/services/family/babies';
import type { Destination } from '@/services/notify/types';
import { useFormat } from './useFormat';
import { useNow } from './useNow';
import { useStoreAction } from './useStoreAction';

export type Concern = Wording & { id: string } & ({ event: Alert } | { notice: Notice });

/** What a parent must be told about any of their babies: open alerts, then notices, then missed alerts. */
export function useConcerns(): Concern[] {
  const overview = useContext(OverviewContext);
  const format = useFormat();
  const now = useNow(MINUTE);
  if (!overview) return [];

  const names = Object.keys(overview.babyNames).length > 1 ? overview.babyNames : {};
  const named = ({ title, detail }: Wording, babyId = '') => ({
    title: aboutBaby(title, names[babyId]),
    detail,
  });
  const alerts = overview.alerts.map(({ event, reading }) => ({
    id: event.id,
    event,
    ...named(alertWording(event, reading, format, now), event.babyId),
  }));
  return [
    ...alerts.filter(({ event }) => event.state === 'open'),
    ...overview.notices.map((notice) => ({
      id: noticeId(notice),
      notice,
      ...named(noticeWording(notice, format, now), notice.babyId),
    })),
    ...alerts.filter(({ event }) => event.state !== 'open'),
  ];
}

/** Opens a baby's vital, or their Today screen, switching to that baby first. */
export function useOpenDestination() {
  const shownId = useBaby().id;
  const { mutateAsync: switchTo } = useStoreAction(showBaby);
  return useCallback(
    async ({ babyId, metric }: Destination) => {
      if (babyId !== shownId) await switchTo(babyId);
      if (metric) router.navigate(`/vital/${metric}`);
      else router.dismissTo('/');
    },
    [shownId, switchTo],
  );
}
