import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DeleteButton } from '@/components/sessions/DeleteButton';
import {
  Button,
  DateField,
  FormError,
  Hint,
  NumberStepper,
  Row,
  Sheet,
  TimeField,
  useToast,
} from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useActionForm } from '@/hooks/useActionForm';
import { useFeedActions } from '@/hooks/useFeedActions';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { MINUTE } from '@/lib/days';
import {
  breastfeedSchema,
  breastfeedSpan,
  MAX_BREASTFEED_MINUTES,
  typedMinutesOf,
  wallClockOf,
} from '@/lib/feeding/breastfeedForm';
import type { Feed } from '@/lib/records';
import { parseTyped } from '@/lib/typing';
import { t } from '@/locales';

const PRESET_MINUTES = ['5', '10', '15', '20', '30'];
const USUAL_MINUTES = '15';

const stepped = (typed: string, step: number) =>
  String(Math.min(MAX_BREASTFEED_MINUTES, Math.max(1, Math.round(parseTyped(typed) || 0) + step)));

interface Props {
  /** Left out for a new breastfeed. */
  stored?: Feed;
  onClose: () => void;
}

export function BreastfeedSheet({ stored, onClose }: Props) {
  const { birthDate } = useBaby();
  const format = useFormat();
  const toast = useToast();
  const now = useNow(MINUTE);
  const { saveBreastfeed, remove } = useFeedActions(stored);

  const { control, submit, busy, dirty, failure } = useActionForm(
    breastfeedSchema(birthDate, now, stored),
    { minutes: stored ? typedMinutesOf(stored) : USUAL_MINUTES, start: null },
    async (span) => {
      await saveBreastfeed(span);
      toast(t('feeding.saved'));
      onClose();
    },
  );
  const minutes = useController({ control, name: 'minutes' });
  const start = useController({ control, name: 'start' });

  const span = breastfeedSpan({ minutes: minutes.field.value, start: start.field.value }, now, stored);
  const shown = wallClockOf(span.startAt);
  const picked = start.field.value ?? shown;
  const times = format.timeRange(span.startAt, span.endAt);

  return (
    <Sheet
      open
      title={t(stored ? 'feeding.editBreastfeed' : 'feeding.addBreastfeed')}
      subtitle={span.endAt === now ? t('feeding.form.justEnded', { times }) : times}
      dirty={dirty}
      onClose={onClose}
    >
      <NumberStepper
        label={t('sessions.duration')}
        unit={format.unit('minutes')}
        value={minutes.field.value}
        onChangeText={minutes.field.onChange}
        onStep={(step) => minutes.field.onChange(stepped(minutes.field.value, step))}
        presets={PRESET_MINUTES.map((value) => ({ value, label: value }))}
        error={minutes.fieldState.error?.message}
      />
      <Row wrap align="flex-start">
        <View style={styles.date}>
          <DateField
            label={t('feeding.form.date')}
            value={shown.day}
            min={birthDate}
            max={wallClockOf(now).day}
            onChange={(day) => start.field.onChange({ ...picked, day })}
          />
        </View>
        <View style={styles.time}>
          <TimeField
            label={t('feeding.form.start')}
            value={shown.time}
            onChange={(time) => start.field.onChange({ ...picked, time })}
          />
        </View>
      </Row>
      {picked.time !== shown.time && (
        <Hint>{t('feeding.form.skipped', { time: format.time(span.startAt) })}</Hint>
      )}
      <FormError message={start.fieldState.error?.message ?? failure} />
      <Button label={t('feeding.saveBreastfeed')} loading={busy} onPress={submit} />
      {stored && (
        <DeleteButton
          label={t('feeding.delete')}
          done={t('feeding.deleted')}
          remove={remove}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 210 },
  time: { flexGrow: 1, flexBasis: 130 },
});
