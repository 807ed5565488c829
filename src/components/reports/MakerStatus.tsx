import { Banner, Column, ProgressBar, Text } from '@/components/shared';
import { MAKING_STEPS, type ReportMaker } from '@/hooks/useReportMaker';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';
import { space } from '@/theme';

/** How far a report has come, or why it stopped. */
export function MakerStatus({ maker: { step, busy, error, retry } }: { maker: ReportMaker }) {
  if (error) {
    const saved = step === 'sharing';
    return (
      <Banner
        tone="alert"
        icon="alert-circle-outline"
        title={t(saved ? 'reports.notShared' : 'reports.notMade')}
        detail={failureMessage(error, t(saved ? 'reports.stillSaved' : 'reports.failed'))}
        action={{ label: t('reports.retry'), onPress: retry }}
      />
    );
  }
  if (!busy) return null;
  const doing = t(`reports.steps.${step}`);
  return (
    <Column gap={space.xs} aria-live="polite">
      <ProgressBar label={doing} progress={(MAKING_STEPS.indexOf(step) + 1) / MAKING_STEPS.length} />
      <Text variant="caption" color="muted" center>
        {doing}
      </Text>
    </Column>
  );
}
