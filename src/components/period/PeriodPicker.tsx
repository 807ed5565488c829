import { DateStepper, Hint, Segmented } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useLacksDays, type Period } from '@/hooks/usePeriod';
import type { PeriodView } from '@/lib/periodViews';
import { t } from '@/locales';

export function PeriodPicker({ period, views }: { period: Period; views?: readonly PeriodView[] }) {
  const { view, range, lived, earlier, later, show } = period;
  const format = useFormat();
  const lacksDays = useLacksDays(range);
  const year = view === 'year' || range.to !== lived.to;
  return (
    <>
      {views && (
        <Segmented
          label={t('format.period')}
          options={views.map((value) => ({ value, label: t(`format.views.${value}`) }))}
          value={view}
          onChange={period.setView}
        />
      )}
      <DateStepper
        label={
          view === 'day' ? format.date(range.to, 'weekdayLong') : format.range(range.from, range.to, { year })
        }
        day={range.to}
        min={lived.from}
        max={lived.to}
        onPick={show}
        onPrevious={earlier ? () => show(earlier) : undefined}
        onNext={later ? () => show(later) : undefined}
      />
      {lacksDays && <Hint>{t('format.daysNotSynced')}</Hint>}
    </>
  );
}
