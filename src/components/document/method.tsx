import { least, range, sum } from 'd3-array';
import { t } from '@/locales';
import type { Block } from './layout';
import { lineCount } from './parts/lines';
import type { Brief, MethodLine, Section } from './section';
import { scaled } from './styles';

const FONT_SIZES = { tight: 10, roomy: 11.5 };
const PADDING = { tight: 20, roomy: 36 };
const INSETS = 2 * 18 + 22 + 2;

/** Two columns of about the same height. */
function setIn(look: keyof typeof FONT_SIZES, lines: MethodLine[], width: number) {
  const fontSize = FONT_SIZES[look];
  const ems = lines.map(
    ({ title, text }) =>
      0.6 + 1.35 * lineCount(`${title} ${text}`, fontSize, (width - INSETS) / Math.min(2, lines.length)),
  );
  const taller = (cut: number) => Math.max(sum(ems.slice(0, cut)), sum(ems.slice(cut)));
  const cut = least(range(lines.length, 0, -1), taller) ?? 1;
  const height = Math.ceil(PADDING[look] + (1.85 + taller(cut)) * fontSize);
  return {
    fontSize,
    height,
    columns: [lines.slice(0, cut), lines.slice(cut)].filter(({ length }) => length > 0),
  };
}

/** The lines that close a report, on how these sections' figures are made. */
export function methodBlock(brief: Brief, sections: readonly Section[], width: number): Block {
  const lines: MethodLine[] = [
    { title: t('document.method.daysTitle'), text: t('document.method.days', { zone: brief.timeZone }) },
    ...sections.flatMap((section) => section.method(brief)),
  ];
  const [tight, roomy] = [setIn('tight', lines, width), setIn('roomy', lines, width)];

  function draw(height: number) {
    const { fontSize, columns } = height >= roomy.height - PADDING.roomy + PADDING.tight ? roomy : tight;
    return (
      <div className="card method" style={{ fontSize: scaled(fontSize) }}>
        <hgroup>
          <h2>{t('document.method.title')}</h2>
          <small>{t('document.method.purpose')}</small>
        </hgroup>
        <div>
          {columns.map((column, index) => (
            <div key={index}>
              {column.map(({ title, text }) => (
                <p key={title}>
                  <b>{title}</b> {text}
                </p>
              ))}
            </div>
          ))}
        </div>
      </div>
    );
  }

  return { min: tight.height, max: roomy.height, yields: true, draw };
}
