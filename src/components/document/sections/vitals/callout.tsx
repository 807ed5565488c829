import { sum } from 'd3-array';
import { Fragment } from 'react';
import type { Episode } from '@/lib/figures';
import type { Format } from '@/lib/format';
import { METRICS } from '@/lib/samples';
import { t } from '@/locales';
import { textWidth } from '../../../charts/parts/textWidth';
import type { Block } from '../../layout';
import { usePageNumber, useReport } from '../../parts/context';
import { AlertBadge, alertLabel } from '../../parts/Legend';
import { typeset } from '../../parts/text';
import { readingText } from './episodes';

/** What the count, the page number and each badge take of the line. */
const TAKEN = { ends: 125, badge: 40 };

interface Item {
  label?: string;
  text: string;
}

const described = (format: Format, episode: Episode): Item => ({
  label: alertLabel(episode),
  text: [
    format.dateTime(episode.startAt),
    t(`document.alerts.reached.${episode.side}`, {
      name: t(`document.alerts.short.${episode.metric}`),
      value: readingText(format, episode, episode.extreme),
    }),
    format.value('duration', episode.minutes),
  ].join(', '),
});

const counted = (alerts: Episode[]) =>
  METRICS.flatMap((metric): Item[] => {
    const { length } = alerts.filter((episode) => episode.metric === metric);
    return length > 0 ? [{ text: `${length} ${t(`document.alerts.short.${metric}`)}` }] : [];
  });

function Callout({ alerts, width }: { alerts: Episode[]; width: number }) {
  const { format } = useReport();
  const page = usePageNumber(t('document.alerts.title'));
  const first = alerts.slice(0, 3).map((episode) => described(format, episode));
  const needed = TAKEN.ends + sum(first, ({ text }) => TAKEN.badge + textWidth(text, 11));
  const items = first.length === alerts.length && needed <= width ? first : counted(alerts);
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

/** The summary's line on alerts: each one where they fit, else how many of each kind. */
export const alertsCallout = (alerts: Episode[]): Block => ({
  min: 30,
  max: 36,
  draw: (_, width) => <Callout alerts={alerts} width={width} />,
});
