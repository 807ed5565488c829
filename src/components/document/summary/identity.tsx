import { sum } from 'd3-array';
import { daysBetween } from '@/lib/days';
import { growthAge } from '@/lib/growth';
import { t } from '@/locales';
import { BOLD, textWidth } from '../../charts/parts/textWidth';
import { fixedBlock, type Block } from '../layout';
import { lineCount } from '../parts/lines';
import type { Brief } from '../section';
import { scaled } from '../styles';

const FACTS_HEIGHT = 45;
const FACT_GAP = 22;
/** Fraunces Bold against DM Sans. */
const DISPLAY_WIDTH = 1.2;

function factsOf({ baby, choice: { from, to }, format, frame, timeZone }: Brief) {
  const ageDays = daysBetween(baby.birthDate, to);
  const dueDate = growthAge(baby, baby.birthDate).corrected && baby.dueDate;
  return [
    { label: t('document.identity.sex'), value: t(`document.identity.${baby.sex}`), detail: '' },
    {
      label: t('document.identity.born'),
      value: format.date(baby.birthDate),
      detail: dueDate ? t('document.identity.due', { date: format.date(dueDate) }) : '',
    },
    {
      label: t('document.identity.ageOn', { date: format.date(to, 'dayMonth') }),
      value: ageDays < 0 ? t('document.identity.unborn') : format.age(baby.birthDate, to),
      detail: ageDays >= 7 && ageDays < 365 ? format.ageInWeeks(baby.birthDate, to) : '',
    },
    {
      label: t('document.identity.range'),
      value: format.range(from, to, { year: frame.days.length > 180 }),
      detail: t('format.days', { count: frame.days.length }),
    },
    {
      label: t('document.identity.zone'),
      value: timeZone,
      detail: t(format.uses24hourClock ? 'document.identity.clock24' : 'document.identity.clock12'),
    },
  ];
}

/** Who and when. The name stands beside the facts, or over them when it needs the room. */
export function identityBlock(brief: Brief, width: number): Block {
  const { name } = brief.baby;
  const facts = factsOf(brief);
  const taken = sum(
    facts,
    ({ label, value, detail }) =>
      FACT_GAP +
      Math.max(
        textWidth(label.toUpperCase(), 10.5 * BOLD),
        textWidth(value, 13 * BOLD),
        textWidth(detail, 10),
      ),
  );
  const sizeBeside = [44, 38, 32, 27].find((size) => textWidth(name, size * DISPLAY_WIDTH) <= width - taken);
  const linesAt = (size: number) => lineCount(name, size * DISPLAY_WIDTH, width);
  const size = sizeBeside ?? [32, 27, 22].find((choice) => linesAt(choice) === 1) ?? 18;

  return fixedBlock(
    sizeBeside
      ? Math.max(FACTS_HEIGHT, Math.ceil(size * 1.2))
      : Math.ceil(linesAt(size) * size * 1.2) + 6 + FACTS_HEIGHT,
    <div className={sizeBeside ? 'identity' : 'identity stacked'}>
      <h1 dir="auto" style={{ fontSize: scaled(size) }}>
        {name}
      </h1>
      <dl>
        {facts.map(({ label, value, detail }) => (
          <div key={label}>
            <dt className="eyebrow">{label}</dt>
            <dd>
              <b>{value}</b>
              <small>{detail}</small>
            </dd>
          </div>
        ))}
      </dl>
    </div>,
  );
}

export const incompleteBlock = (): Block =>
  fixedBlock(26, <p className="card notice">{t('document.incomplete')}</p>);

export function questionBlock(question: string, width: number): Block {
  const linesAt = (size: number) => lineCount(`“${question}”`, size, width - 30 - size);
  const size = linesAt(13.5) <= 4 ? 13.5 : 11.5;
  const height = Math.ceil(linesAt(size) * size * 1.35) + 35;
  return {
    min: height,
    max: height + 14,
    draw: () => (
      <div className="card question">
        <p className="eyebrow">{t('document.question')}</p>
        <q dir="auto" style={{ fontSize: scaled(size) }}>
          {question}
        </q>
      </div>
    ),
  };
}
