import type { Size } from '@/lib/paper';
import { t } from '@/locales';
import { MARK_PATHS } from '@/mark';
import type { Tone } from '@/theme';
import { fill, type Block } from '../layout';
import { scaled, toned } from '../styles';
import { useReport } from './context';

interface SheetProps {
  number: number;
  tone: Tone;
  blocks: readonly Block[];
  body: Size;
}

export function Sheet({ number, tone, body, ...content }: SheetProps) {
  const { baby, choice, format, frame, titles } = useReport();
  const { blocks, gap } = fill(content.blocks, body.height);
  return (
    <section className="sheet">
      <div style={toned(tone)}>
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
            {' · '}
            <span>
              {t('document.bornOn', { date: format.date(baby.birthDate) })}
              {' · '}
              <b>{format.range(choice.from, choice.to)}</b>
            </span>
          </p>
        </header>
        <div className="blocks" style={{ gap: scaled(gap) }}>
          {blocks.map(({ draw, height }, index) => (
            <div key={index} style={{ height: scaled(height) }}>
              {draw(height, body.width)}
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
