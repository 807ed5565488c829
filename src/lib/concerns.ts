import { t } from '@/locales';
import { DAY } from './days';
import type { Format } from './format';
import type { AlertEvent } from './records';

/** Something that keeps readings or alerts from coming. Those without a baby concern the whole phone. */
export type Notice =
  | { kind: 'cannotSave' | 'bluetoothOff' | 'bluetoothDenied'; babyId?: undefined }
  | { kind: 'slipped' | 'wrongClock'; babyId: string }
  | { kind: 'disconnected'; babyId: string; since: number };

export const noticeId = ({ kind, babyId }: Pick<Notice, 'kind' | 'babyId'>) => `${kind}:${babyId ?? 'phone'}`;

export interface Wording {
  title: string;
  detail: string;
}

export const aboutBaby = (title: string, name: string | undefined) =>
  name === undefined ? title : t('alerts.forBaby', { name, title });

/** A time alone would pass off last week as today. */
const moment = (format: Format, at: number, now: number) =>
  now - at < DAY ? format.time(at) : format.dateTime(at);

/** `reading` is the live one. Without it the text makes no claim about the present. */
export function alertWording(
  event: AlertEvent,
  reading: number | null,
  format: Format,
  now: number,
): Wording {
  const { metric, side, limit, extreme } = event;
  const tense = event.endedAt === null ? 'alerts' : 'alerts.missed';
  const when =
    event.endedAt === null
      ? t('alerts.firedAt', { time: moment(format, event.startAt, now) })
      : t('alerts.missed.when', { times: format.timeRange(event.startAt, event.endedAt) });
  if (metric === 'position') {
    return { title: t(`${tense}.prone`), detail: `${t('vitals.name.position')} · ${when}` };
  }

  const furthest = extreme !== null && t('alerts.reached', { reading: format.quantity(metric, extreme) });
  const facts = [
    reading === null ? furthest : t('alerts.readingNow', { reading: format.quantity(metric, reading) }),
    limit !== null && t('alerts.limit', { limit: format.value(metric, limit) }),
    when,
  ];
  return {
    title: t(`${tense}.${side === 'low' ? 'low' : 'high'}`, { metric: t(`vitals.name.${metric}`) }),
    detail: facts.filter(Boolean).join(' · '),
  };
}

export function noticeWording(notice: Notice, format: Format, now: number): Wording {
  return {
    title: t(`alerts.notice.${notice.kind}.title`),
    detail:
      notice.kind === 'disconnected'
        ? t('alerts.notice.disconnected.detail', { time: moment(format, notice.since, now) })
        : t(`alerts.notice.${notice.kind}.detail`),
  };
}
