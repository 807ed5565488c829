import type { ReactNode } from 'react';
import type { Block } from '../layout';
import { scaled } from '../styles';
import { Heading, HEADING_HEIGHT, type HeadingProps } from './blocks';
import { BLANK, typeset } from './text';

export interface Column<Row> {
  /** A line break makes two lines. */
  head: string;
  cell: (row: Row) => ReactNode;
  look?: 'left' | 'key' | 'key ruled';
  /** Left out when no row has a value for it. */
  optional?: boolean;
}

/** How a table of many rows is shortened. */
interface Cut<Row> {
  fewest: number;
  /** The rows to ask room for. */
  most: number;
  keep: (count: number) => readonly Row[];
  leftOut: (count: number) => string;
}

interface TableProps<Row> extends HeadingProps {
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  lookOf?: (row: Row) => 'total' | 'faint' | undefined;
  cut?: Cut<Row>;
}

const ROW = { min: 16, max: 27 };
const HEAD_LINE = 13;

export function tableBlock<Row>({ columns: offered, rows, lookOf, cut, ...heading }: TableProps<Row>): Block {
  const columns = offered.filter(({ optional, cell }) => !optional || rows.some(cell));
  const headHeight = 5 + HEAD_LINE * (columns.some(({ head }) => head.includes('\n')) ? 2 : 1);
  const above = HEADING_HEIGHT + headHeight;

  function draw(height: number) {
    const fitting = Math.max(cut?.fewest ?? rows.length, Math.floor((height - above) / (ROW.min + 2)));
    const shown = cut && rows.length > fitting ? cut.keep(fitting - 1) : rows;
    return (
      <>
        <Heading {...heading} />
        <table style={{ height: scaled(height - HEADING_HEIGHT) }}>
          <thead>
            <tr style={{ height: scaled(headHeight) }}>
              {columns.map(({ head, look }, index) => (
                <th key={index} className={look}>
                  {typeset(head)}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {shown.map((row, rowIndex) => (
              <tr key={rowIndex} className={lookOf?.(row)}>
                {columns.map(({ cell, look }, index) => {
                  const content = cell(row) || BLANK;
                  return (
                    <td key={index} className={look}>
                      {typeof content === 'string' ? typeset(content) : content}
                    </td>
                  );
                })}
              </tr>
            ))}
            {cut && shown.length < rows.length && (
              <tr className="faint">
                <td colSpan={columns.length}>{cut.leftOut(rows.length - shown.length)}</td>
              </tr>
            )}
          </tbody>
        </table>
      </>
    );
  }

  return {
    min: above + ROW.min * Math.min(rows.length, cut?.fewest ?? Infinity),
    max: above + ROW.max * Math.min(rows.length, cut?.most ?? Infinity),
    draw,
  };
}
