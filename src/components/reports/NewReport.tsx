import { StyleSheet } from 'react-native';
import { Button, Hint, QueryView, Row, TextField } from '@/components/shared';
import type { ReportFormState } from '@/hooks/useReportForm';
import type { ReportChoice } from '@/lib/report';
import { MAX_QUESTION_LENGTH } from '@/lib/records';
import { t } from '@/locales';
import { RangeChoice } from './RangeChoice';
import { SectionChoice } from './SectionChoice';
import { usePreviewChoice } from './usePreviewChoice';

export function ReportChoices({ state }: { state: ReportFormState }) {
  return (
    <QueryView query={state.stored} height={460}>
      {() => (
        <>
          <RangeChoice {...state} />
          <SectionChoice {...state} />
          <TextField
            multiline
            label={t('reports.question')}
            placeholder={t('reports.questionPlaceholder')}
            limit={MAX_QUESTION_LENGTH}
            value={state.form.question}
            error={state.problems.question}
            onChangeText={(question) => state.change({ question })}
            style={styles.question}
          />
        </>
      )}
    </QueryView>
  );
}

interface ButtonsProps {
  state: ReportFormState;
  busy: boolean;
  onCreate: (choice: ReportChoice) => void;
}

export function ReportButtons({ state: { choice, problems, stored }, busy, onCreate }: ButtonsProps) {
  const { preview } = usePreviewChoice();
  const off = !choice || !stored.data;
  const why = problems.sections ?? problems.range ?? problems.question;
  return (
    <>
      {why && <Hint>{why}</Hint>}
      <Row wrap>
        <Button
          variant="tonal"
          label={t('reports.preview')}
          disabled={off || busy}
          onPress={() => choice && preview(choice)}
        />
        <Button
          grow
          label={t('reports.create')}
          disabled={off}
          loading={busy}
          onPress={() => choice && onCreate(choice)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ question: { minHeight: 70 } });
