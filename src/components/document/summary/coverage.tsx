import { greatest, sum } from 'd3-array';
import { MINUTE } from '@/lib/days';
import type { Coverage } from '@/lib/figures';
import { t } from '@/locales';
import { CoverageStrip } from '../../charts/CoverageStrip';
import { present, type Block } from '../layout';
import { Figure } from '../parts/Figure';
import { lineCount } from '../parts/lines';
import type { Brief } from '../section';

const STRIP_HEIGHT = 12;
const INSETS = 30;

function gapLine({ format }: Brief, { gaps }: Coverage) {
  const longest = greatest(gaps, ({ startAt, endAt }) => endAt - startAt);
  if (!longest) return t('document.coverage.noGaps');
  return t('document.coverage.gaps', {
    count: gaps.length,
    from: format.dateTime(longest.startAt),
    length: format.duration((longest.endAt - longest.startAt) / MINUTE),
  });
}

/** How much the report rests on. */
export function coverageBlock(
  brief: Brief,
  coverage: Coverage | undefined,
  holds: readonly string[],
  width: number,
): Block {
  const lines = present([coverage && gapLine(brief, coverage), holds.length > 0 && `${holds.join(', ')}.`]);
  const height =
    38 + (coverage ? STRIP_HEIGHT + 5 : 0) + 14 * sum(lines, (line) => lineCount(line, 10, width - INSETS));
  return {
    min: height,
    max: height + 14,
    draw: () => (
      <div className="card coverage">
        <p>
          <span className="eyebrow">{t('document.coverage.title')}</span>
          {coverage && <b>{t('document.coverage.share', { share: brief.format.percent(coverage.share) })}</b>}
        </p>
        {coverage && (
          <Figure width={width - INSETS} height={STRIP_HEIGHT}>
            <CoverageStrip shares={coverage.series} />
          </Figure>
        )}
        <small>{lines.join('\n')}</small>
      </div>
    ),
  };
}
