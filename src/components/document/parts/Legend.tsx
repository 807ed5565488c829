import { t } from '@/locales';
import type { ColorName } from '@/theme';
import { Shape } from '../../charts/parts/canvas';
import { ALERT_MARK_SIZE, AlertMarks } from '../../charts/parts/marks';
import { across, boxesPath, dotsPath, down, hatchPath, trianglesPath } from '../../charts/parts/paths';
import { Figure } from './Figure';

const SWATCH = { left: 1, top: 1, right: 13, bottom: 11 };

const MARKS = {
  box: { d: boxesPath([SWATCH], 2), weight: 0.8 },
  dashedBox: { d: boxesPath([SWATCH], 2), dash: '2.5 2' },
  hatch: { d: hatchPath([SWATCH]) + boxesPath([SWATCH]), weight: 0.7 },
  column: { d: boxesPath([{ left: 5, top: 0, right: 11, bottom: 12 }], 3) },
  whisker: { d: down(8, 1, 11) + across(1, 6, 10) + across(11, 6, 10), weight: 0.8 },
  dot: { d: dotsPath([[8, 6]], 3.3), weight: 1.3 },
  line: { d: across(6, 0, 14), weight: 1.3 },
  dashes: { d: across(6, 0, 14), dash: '4 3' },
  triangle: { d: trianglesPath([[8, 6]], 10) },
};

export interface LegendKey {
  label: string;
  mark?: keyof typeof MARKS;
  color?: ColorName;
  outline?: ColorName;
  value?: string;
}

export const gapKey = (label: string = t('charts.notTracked')): LegendKey => ({
  label,
  mark: 'hatch',
  outline: 'hatching',
});

export const partDayKey = (outline: ColorName, mark: 'dot' | 'dashedBox' = 'dot'): LegendKey => ({
  label: t('document.partDay'),
  mark,
  outline,
});

export function Legend({ keys }: { keys: readonly LegendKey[] }) {
  return (
    <div className="legend">
      {keys.map(({ label, mark, color, outline, value }) => (
        <span key={label}>
          {mark && (
            <Figure width={14} height={12}>
              <Shape {...MARKS[mark]} fill={color} stroke={outline} />
            </Figure>
          )}
          {label}
          {value && <b>{value}</b>}
        </span>
      ))}
    </div>
  );
}

/** A number fits inside an alert's triangle while it has one digit. */
export const alertLabel = ({ number }: { number: number }) => (number < 10 ? String(number) : undefined);

export function AlertBadge({ label }: { label?: string }) {
  const middle = ALERT_MARK_SIZE / 2;
  return (
    <span className="badge">
      <Figure width={ALERT_MARK_SIZE} height={ALERT_MARK_SIZE}>
        <AlertMarks marks={[{ x: middle, y: middle - 0.5, label }]} />
      </Figure>
    </span>
  );
}
