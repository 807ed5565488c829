import { Fragment } from 'react';
import type { VitalsFigures } from '@/lib/figures';
import { METRICS } from '@/lib/samples';
import { t } from '@/locales';
import { fixedBlock } from '../../layout';
import { usePageNumber, useReport } from '../../parts/context';
import { AlertBadge, alertLabel } from '../../parts/Legend';
import { typeset } from '../../parts/text';
import { readingText } from './episodes';

const MOST_NAMED = 2;

/** The summary's line on alerts: each one where there are few, else how many of each kind. */
function Callout({ alerts }: Pick<VitalsFigures, 'alerts'>) {
  const { format } = useReport();
  const page = usePageNumber(t('document.alerts.title'));
  const items =
    alerts.length <= MOST_NAMED
      ? alerts.map((episode) => ({
          label: alertLabel(episode),
          text: [
            format.dateTime(episode.startAt),
            t(`document.alerts.reached.${episode.side}`, {
              name: t(`document.alerts.short.${episode.metric}`),
              value: readingText(format, episode, episode.extreme),
            }),
            format.value('duration', episode.minutes),
          ].join(', '),
        }))
      : METRICS.flatMap((metric) => {
          const { length } = alerts.filter((episode) => episode.metric === metric);
          return length > 0
            ? { label: undefined, text: `${length} ${t(`document.alerts.short.${metric}`)}` }
            : [];
        });
  return (
    <div className="card callout">
      <b>
        {alerts.length > 0 ? t('document.alerts.count', { count: alerts.length }) : t('document.alerts.none')}
      </b>
      {alerts.length === 0 && t('document.alerts.whileTracked')}
      {items.map(({ label, text }, index) => (
        <Fragment key={index}>
          <AlertBadge label={label} />
          <span>{typeset(text)}</span>
        </Fragment>
      ))}
      <small>{t('document.alerts.seePage', { page })}</small>
    </div>
  );
}

export const alertsCallout = ({ alerts }: VitalsFigures) => fixedBlock(30, <Callout alerts={alerts} />);
