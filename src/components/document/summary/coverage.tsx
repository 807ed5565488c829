import { greatest, sum } from 'd3-array';
import { minutesOf, type Coverage } from '@/lib/figures';
import { t } from '@/locales';
import { CoverageStrip } from '../../charts/CoverageStrip';
import { present, type Block } from '../layout';
import { Figure } from '../parts/Figure';
import { lineCount } from '../parts/lines';
import { dateText, lengthText } from '../parts/words';
import type { Brief, SectionContent } from '../section';

const STRIP_HEIGHT = 12;
const INSETS = 30;

function gapLine(brief: Brief, { gaps }: Coverage) {
  const longest = greatest(gaps, minutesOf);
  if (!longest) return t('document.coverage.noGaps');
  const gap = {
    from: dateText(brief, longest.startAt),
    length: lengthText(brief.format, minutesOf(longest)),
  };
  return t('document.coverage.gaps', { count: gaps.length, ...gap });
}

/** How much the report rests on. */
export function coverageBlock(
  brief: Brief,
  coverage: SectionContent['coverage'],
  holds: readonly string[],
  width: number,
): Block {
  const sentences = present([
    coverage && gapLine(brief, coverage),
    coverage?.gaps.length && t('document.coverage.fullDays', { count: coverage.fullDays }),
    holds.length > 0 && `${holds.join(', ')}.`,
  ]);
  const inOne = sentences.join(' ');
  const lines = lineCount(inOne, 10, width - INSETS) === 1 ? [inOne] : sentences;
  const height =
    38 + (coverage ? STRIP_HEIGHT + 5 : 0) + 14 * sum(lines, (line) => lineCount(line, 10, width - INSETS));
  return {
    min: height,
    max: height + 10,
    draw: () => (
      <div className="card coverage">
        <p>
          <span className="eyebrow">{t('document.coverage.title')}</span>
          {coverage && (
            <b>
              {t('document.coverage.share', {
                name: coverage.name,
                share: brief.format.percent(coverage.share),
              })}
            </b>
          )}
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
