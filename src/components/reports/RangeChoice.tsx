import { Chip, Column, DateField, FormError, Row, SectionTitle } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import type { ReportFormState } from '@/hooks/useReportForm';
import { RANGE_PRESETS } from '@/lib/report';
import { t } from '@/locales';
import { space } from '@/theme';

const ROWS = [RANGE_PRESETS.slice(0, 3), RANGE_PRESETS.slice(3)];

export function RangeChoice({ form, range, problems, stored, change }: ReportFormState) {
  const format = useFormat();
  const today = useToday();
  const chosen = typeof form.range === 'string' ? form.range : 'custom';
  return (
    <>
      <SectionTitle
        title={t('reports.range')}
        right={problems.range ? undefined : format.range(range.from, range.to)}
      />
      <Column role="radiogroup" aria-label={t('reports.range')} gap={space.xs}>
        {ROWS.map((presets) => (
          <Row key={presets[0]} wrap gap={space.xs}>
            {presets.map((preset) => (
              <Chip
                key={preset}
                grow
                label={t(`reports.presets.${preset}`)}
                icon={preset === 'custom' ? 'calendar-range-outline' : undefined}
                selected={preset === chosen}
                disabled={preset === 'sinceLastReport' && !stored.data?.lastReport}
                onPress={() => change({ range: preset === 'custom' ? range : preset })}
              />
            ))}
          </Row>
        ))}
      </Column>
      {chosen === 'custom' &&
        (['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            label={t(`reports.${end}`)}
            value={range[end]}
            max={today}
            onChange={(day) => change({ range: { ...range, [end]: day } })}
          />
        ))}
      <FormError message={problems.range} />
    </>
  );
}
