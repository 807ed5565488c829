import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { max as latest } from 'date-fns/max';
import { min as earliest } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { t } from '@/locales';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Sheet } from '../feedback/Sheet';
import { useTheme } from '../useTheme';
import { toPickerDate, type CalendarButtonProps } from './calendar';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function CalendarButton({
  mode,
  label,
  value,
  spoken,
  min,
  max,
  onChange,
  style,
  children,
}: CalendarButtonProps) {
  const { colors } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const minimumDate = min ? parseISO(min) : undefined;
  // The picker throws at crossed bounds, and west of the parent a newborn's birth date can be tomorrow.
  const maximumDate = max ? endOfDay(latest([parseISO(max), minimumDate ?? 0])) : undefined;
  const limits = { mode, minimumDate, maximumDate };

  const choose = (date: Date) => {
    setDraft(null);
    onChange(lightFormat(date, PATTERNS[mode]));
  };

  const open = () => {
    Keyboard.dismiss();
    const wanted = value ? toPickerDate(mode, value) : new Date();
    const first = latest([earliest([wanted, maximumDate ?? wanted]), minimumDate ?? 0]);
    if (Platform.OS === 'ios') setDraft(first);
    else DateTimePickerAndroid.open({ ...limits, value: first, onValueChange: (_, date) => choose(date) });
  };

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={spoken} onPress={open} style={style}>
        {children}
      </Touchable>
      {draft && (
        <Sheet open title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...limits}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.accent}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.picker}
          />
          <Button label={t('common.done')} onPress={() => choose(draft)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
