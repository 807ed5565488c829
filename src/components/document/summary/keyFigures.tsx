import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import type { DayRange } from '@/lib/days';
import { t } from '@/locales';
import type { Tone } from '@/theme';
import { Sparkline } from '../../charts/Sparkline';
import { present, type Block } from '../layout';
import { usePageNumber, useReport } from '../parts/context';
import { Figure } from '../parts/Figure';
import { Icon } from '../parts/Icon';
import { lineCount } from '../parts/lines';
import { Amount, BLANK, typeset } from '../parts/text';
import type { KeyRow, ReadSection } from '../section';
import { scaled, toned } from '../styles';

const HEAD_HEIGHT = 31;
const ROW = { min: 22, max: 44 };
const SPARK_WIDTH = 106;

/** A section's name and page take two rows, also where it has only one figure. */
const rowsOf = ({ content }: ReadSection) => (content ? Math.max(2, content.rows.length) : 1);

export function keyFiguresBlock(sections: readonly ReadSection[], width: number): Block {
  const footnote = present(sections.map(({ content }) => content?.footnote)).join(' ');
  const fixed = HEAD_HEIGHT + (footnote ? 5 + 13 * lineCount(footnote, 10, width) : 0);
  const rows = sum(sections, rowsOf);
  return {
    min: fixed + rows * ROW.min,
    max: fixed + rows * ROW.max,
    draw: (height) => (
      <>
        <table className="keys" style={{ height: scaled(height - fixed + HEAD_HEIGHT) }}>
          <Head />
          {sections.map((section) => (
            <SectionRows
              key={section.title}
              section={section}
              height={((height - fixed) / rows) * rowsOf(section)}
            />
          ))}
        </table>
        {footnote && <small className="footnote">{footnote}</small>}
      </>
    ),
  };
}

function Head() {
  const { format, frame } = useReport();
  const name = ({ from, to }: DayRange) =>
    frame.days.length > 366
      ? t('document.keys.until', { date: format.date(to, 'monthYear') })
      : format.range(from, to, { year: false });
  return (
    <thead>
      <tr style={{ height: scaled(HEAD_HEIGHT) }}>
        <th colSpan={2}>
          <h3>{t('document.keys.title')}</h3>
        </th>
        <th>{t('document.keys.value')}</th>
        {frame.halves && (
          <>
            <th className="spark">{t(`document.by.${frame.grain}`)}</th>
            <th>{t('document.keys.firstHalf', { range: name(frame.halves[0]) })}</th>
            <th>{t('document.keys.secondHalf', { range: name(frame.halves[1]) })}</th>
            <th>{t('document.keys.change')}</th>
          </>
        )}
        <th>{t('document.keys.basis')}</th>
      </tr>
    </thead>
  );
}

function SectionRows({
  section: { title, tone, icon, content },
  height,
}: {
  section: ReadSection;
  height: number;
}) {
  const page = usePageNumber(title);
  const rows = content?.rows ?? [null];
  const rowHeight = Math.floor(height / rows.length);
  const onFirstRow = { paddingTop: scaled(Math.min(rowHeight, ROW.max) / 2 - 8) };
  return (
    <tbody style={toned(tone)}>
      {rows.map((row, index) => (
        <tr key={index} style={{ height: scaled(rowHeight) }}>
          {index === 0 && (
            <td className="about" style={onFirstRow} rowSpan={rows.length}>
              <span className="subject">
                <Icon name={icon} />
                {title}
              </span>
              {content && <small>{t('document.keys.caption', { caption: content.caption, page })}</small>}
            </td>
          )}
          <Cells row={row} tone={tone} height={rowHeight} />
        </tr>
      ))}
    </tbody>
  );
}

function Cells({ row, tone, height }: { row: KeyRow | null; tone: Tone; height: number }) {
  const { format, frame } = useReport();
  const figures = frame.halves ? 6 : 2;
  const wide = (span: number, content?: ReactNode) => (
    <td className="left" colSpan={span}>
      {content}
    </td>
  );
  if (!row) return wide(figures + 1, t('common.noData'));

  const { label, aside, quantity, value, first, second, spark, dotted, basis } = row;
  const half = (figure: number | null) => (figure === null ? BLANK : format.value(quantity, figure));
  return (
    <>
      <td className="left">
        {typeset(label)} {aside && <small>{aside}</small>}
      </td>
      <td className="amount">
        {value === null ? t('common.noData') : <Amount quantity={quantity} value={value} />}
      </td>
      {value === null && wide(figures - 1)}
      {value !== null && frame.halves && (
        <>
          <td className="spark">
            <Figure width={SPARK_WIDTH} height={Math.min(28, height - 5)}>
              <Sparkline values={spark} color={tone} quantity={quantity} dotted={dotted} halved />
            </Figure>
          </td>
          <td>{half(first)}</td>
          <td>{half(second)}</td>
          <td className={half(first) === half(second) ? undefined : 'key'}>
            {first === null || second === null ? BLANK : format.changeBetween(quantity, first, second)}
          </td>
        </>
      )}
      {value !== null && (
        <td>
          <small>{basis}</small>
        </td>
      )}
    </>
  );
}
