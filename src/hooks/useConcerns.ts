import { useContext } from 'react';
import { OverviewContext } from '@/context/monitor';
import { aboutBaby, alertWording, noticeId, noticeWording, type Notice, type Wording } from '@/lib/concerns';
import { MINUTE } from '@/lib/days';
import type { Alert } from '@/services/alerts';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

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
