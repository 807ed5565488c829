import type { Size } from '@/lib/paper';
import { t } from '@/locales';
import { MARK_PATHS } from '@/mark';
import { textWidth } from '../../charts/parts/textWidth';
import { fill } from '../layout';
import type { Piece } from '../planSheets';
import { scaled, toned } from '../styles';
import { useReport } from './context';

/** A longer name gets a line of its own in the header. */
const NAME_IN_LINE_EMS = 19;

interface SheetProps {
  number: number;
  pieces: readonly Piece[];
  body: Size;
}

export function Sheet({ number, pieces, body }: SheetProps) {
  const { baby, choice, format, frame, titles } = useReport();
  const { heights, gap } = fill(pieces, body.height);
  return (
    <section className="sheet">
      <div>
        <header>
          <svg viewBox="0 0 100 100" aria-hidden>
            {MARK_PATHS.map((path) => (
              <path key={path.d} {...path} />
            ))}
          </svg>
          <strong>{t('document.brand')}</strong>
          <span>{t('document.kind')}</span>
          <p>
            <bdi>{baby.name}</bdi>
            {textWidth(baby.name, 1) < NAME_IN_LINE_EMS ? ' · ' : <br />}
            <span>
              {t('document.bornOn', { date: format.date(baby.birthDate) })}
              {' · '}
              <b>{format.range(choice.from, choice.to)}</b>
            </span>
          </p>
        </header>
        <div className="blocks" style={{ gap: scaled(gap) }}>
          {pieces.map(({ draw, subject }, index) => (
            <div key={index} style={{ ...toned(subject.tone), height: scaled(heights[index] ?? 0) }}>
              {draw(heights[index] ?? 0, body.width)}
            </div>
          ))}
        </div>
        <footer>
          <span>{t('document.wellness', { made: format.dateTime(frame.now, 'dayMonthYear') })}</span>
          <b>{t('document.pageOf', { number, total: titles.length })}</b>
        </footer>
      </div>
    </section>
  );
}
