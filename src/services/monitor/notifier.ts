import { z } from 'zod';
import { aboutBaby, alertWording, noticeId, noticeWording } from '@/lib/concerns';
import { SECOND } from '@/lib/days';
import type { Format } from '@/lib/format';
import type { AlertEvent, Units } from '@/lib/records';
import { SILENCE_LIMIT } from '@/lib/sensors';
import { t } from '@/locales';
import type { Notifications } from '../notify/types';
import { findRecord, preference, type Store } from '../store';
import type { Overview } from './overview';

/** The latest firing that this phone has announced, for each of a baby's recent events. */
const announcedFor = (babyId: string) =>
  preference('announced', z.array(z.tuple([z.string(), z.number()])), babyId);
const EVENTS_REMEMBERED = 50;

/** iOS refuses to schedule for a second that has begun. */
const SOONEST = 2 * SECOND;

export interface NotifierOptions {
  store: Store;
  notifications: Notifications;
  formatFor(units: Units): Format;
  clock: () => number;
}

/** Gives the function that brings the phone's notifications into line with an overview. */
export function createNotifier({ store, notifications, formatFor, clock }: NotifierOptions) {
  /** What is on show, with its firing. A notice has only one. */
  const shown = new Map<string, number>();
  const deadlines = new Map<string, number>();

  async function announceOnce({ id, babyId, firings }: AlertEvent, show: () => Promise<void>) {
    if ((shown.get(id) ?? 0) >= firings) return;
    const announced = new Map(await store.read(announcedFor(babyId).read));
    const isNews = (announced.get(id) ?? 0) < firings;
    // Shown before it is noted: after a kill between the two, twice is better than never.
    if (isNews) await show();
    shown.set(id, firings);
    if (!isNews) return;
    announced.delete(id);
    const latest = [...announced.set(id, firings)].slice(-EVENTS_REMEMBERED);
    await store.write((tx) => announcedFor(babyId).write(tx, latest), { urgent: true });
  }

  const ringAlerts = ({ alerts, babyNames }: Overview, format: Format) =>
    alerts
      .filter(({ event }) => event.state === 'open')
      .map(({ event, reading }) =>
        announceOnce(event, () => {
          const { id, babyId, metric } = event;
          const { title, detail: body } = alertWording(event, reading, format, clock());
          const destination = { babyId, metric };
          return notifications.show({ id, title: aboutBaby(title, babyNames[babyId]), body, destination });
        }),
      );

  // A disconnect is left to the scheduled notification, which comes whether or not the app is running.
  const ringNotices = ({ notices, babyNames }: Overview, format: Format) =>
    notices
      .filter(
        (notice) => !['disconnected', 'wrongClock'].includes(notice.kind) && !shown.has(noticeId(notice)),
      )
      .map(async (notice) => {
        const { babyId } = notice;
        const { title, detail } = noticeWording(notice, format, clock());
        await notifications.show({
          id: noticeId(notice),
          title: aboutBaby(title, babyId && babyNames[babyId]),
          body: detail,
          destination: babyId === undefined ? undefined : { babyId },
        });
        shown.set(noticeId(notice), 1);
      });

  function withdrawPast({ alerts, notices }: Overview) {
    const current = new Set([...alerts.map(({ event }) => event.id), ...notices.map(noticeId)]);
    return [...shown.keys()]
      .filter((id) => !current.has(id))
      .map(async (id) => {
        shown.delete(id);
        // An alert that passed unacknowledged stays in the tray, for a parent who slept through it.
        const event = await store.read((db) => findRecord(db, 'alertEvent', id));
        if (!event?.endedAt) await notifications.withdraw(id);
      });
  }

  const silenceId = (babyId: string) => noticeId({ kind: 'disconnected', babyId });

  const putOffSilence = ({ vigils, babyNames }: Overview, format: Format) =>
    vigils.map(async ({ babyId, heardAt }) => {
      const deadline = heardAt + SILENCE_LIMIT;
      const before = deadlines.get(babyId) ?? 0;
      if (deadline === before || deadline - clock() < SOONEST) return;
      if (before <= clock()) await notifications.withdraw(silenceId(babyId));
      const title = aboutBaby(t('alerts.notice.disconnected.title'), babyNames[babyId]);
      const body = t('alerts.stopped', { time: format.time(heardAt) });
      await notifications.schedule({ id: silenceId(babyId), title, body, destination: { babyId } }, deadline);
      deadlines.set(babyId, deadline);
    });

  const callOffSilence = ({ vigils }: Overview) =>
    [...deadlines.keys()]
      .filter((babyId) => !vigils.some((vigil) => vigil.babyId === babyId))
      .map(async (babyId) => {
        await notifications.withdraw(silenceId(babyId));
        deadlines.delete(babyId);
      });

  return async (overview: Overview) => {
    const format = formatFor(overview.units);
    const steps = [ringAlerts, ringNotices, withdrawPast, putOffSilence, callOffSilence];
    // One that fails holds up no other, and is tried again with the next overview.
    const jobs = steps.flatMap((step) => step(overview, format));
    await Promise.all(jobs.map((job) => job.catch((error) => console.warn('A notification failed', error))));
  };
}
