import type { ReactNode } from 'react';
import { t } from '@/locales';
import { fixedBlock, type Block } from '../layout';
import type { Subject } from '../section';
import { Figure } from './Figure';
import { Icon } from './Icon';
import { Legend, type LegendKey } from './Legend';
import { typeset } from './text';

export const HEADING_HEIGHT = 24;

export interface HeadingProps {
  title: string;
  note?: string;
  legend?: readonly LegendKey[];
  /** For a chart that belongs to the one beside it. */
  minor?: boolean;
}

export function Heading({ title, note, legend = [], minor }: HeadingProps) {
  return (
    <div className={minor ? 'heading minor' : 'heading'}>
      <h3>{typeset(title)}</h3>
      {note && <small>{typeset(note)}</small>}
      {legend.length > 0 && <Legend keys={legend} />}
    </div>
  );
}

export const titleBlock = ({ title, icon }: Subject, notes: readonly string[]): Block =>
  fixedBlock(
    38,
    <div className="title">
      <span>{icon && <Icon name={icon} />}</span>
      <h2>{title}</h2>
      <p>{notes.join('\n')}</p>
    </div>,
  );

/** A heading over a drawing, whose own height lies in `heights`. */
export const chartBlock = (
  heading: HeadingProps,
  heights: readonly [min: number, max: number],
  drawing: ReactNode,
): Block => ({
  min: HEADING_HEIGHT + heights[0],
  max: HEADING_HEIGHT + heights[1],
  spare: heights[1] - heights[0],
  draw: (height, width) => (
    <>
      <Heading {...heading} />
      <Figure width={width} height={height - HEADING_HEIGHT} label={heading.title}>
        {drawing}
      </Figure>
    </>
  ),
});

/** Two blocks side by side, or the first alone. */
export function beside(left: Block, right?: Block | null, { share = 0.5, gutter = 24 } = {}): Block {
  if (!right) return left;
  return {
    min: Math.max(left.min, right.min),
    max: Math.max(left.max, right.max),
    spare: left.spare,
    draw(height, width) {
      const column = (block: Block, part: number) => {
        const own = Math.round((width - gutter) * part);
        return (
          <div style={{ width: `${((100 * own) / width).toFixed(2)}%` }}>
            {block.draw(Math.min(height, block.max + (block.spare ?? 0)), own)}
          </div>
        );
      };
      return (
        <div className="beside">
          {column(left, share)}
          {column(right, 1 - share)}
        </div>
      );
    },
  };
}

export interface Stat {
  label: string;
  /** Nothing here reads "No data". */
  value: ReactNode;
  accent?: string | false | null;
  detail?: string | false | null;
}

/** A section's headline figures. */
export const statsBlock = (stats: readonly Stat[]): Block => ({
  min: 72,
  max: 92,
  draw: () => (
    <div className="card stats">
      {stats.map(({ label, value, accent, detail }) => (
        <div key={label}>
          <p>{typeset(label)}</p>
          <p className="hero">
            {typeof value === 'string' ? <b>{value}</b> : value || <span>{t('common.noData')}</span>}
            {accent && <em>{accent}</em>}
          </p>
          <small>{detail || '\u00A0'}</small>
        </div>
      ))}
    </div>
  ),
});

export const emptyBlock = (title: string, text: string, max: number): Block => ({
  min: 72,
  max,
  draw: () => (
    <div className="card empty">
      <h2>{title}</h2>
      <p>{text}</p>
    </div>
  ),
});
