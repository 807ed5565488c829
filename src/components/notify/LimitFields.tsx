import { Controller, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { NumberStepper, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import type { LimitsControl } from '@/hooks/useLimitsForm';
import { LIMIT_SIDES, stepLimit } from '@/lib/alerts/form';
import type { Vital } from '@/lib/samples';
import { t } from '@/locales';

/** A vital's low and high limit. Their messages run under both, since one can be about the pair. */
export function LimitFields({ control, vital }: { control: LimitsControl; vital: Vital }) {
  const format = useFormat();
  const { errors } = useFormState({ control });
  const messages = new Set(LIMIT_SIDES.flatMap((side) => errors[vital]?.[side]?.message ?? []));
  return (
    <>
      <Row wrap gap={8}>
        {LIMIT_SIDES.map((side) => (
          <View key={side} style={styles.field}>
            <Controller
              control={control}
              name={`${vital}.${side}`}
              rules={{ deps: vital }}
              render={({ field, fieldState }) => (
                <NumberStepper
                  label={t(`notify.side.${side}`)}
                  accessibilityLabel={t(`notify.field.${side}`, { name: t(`vitals.name.${vital}`) })}
                  placeholder={t('notify.none')}
                  value={field.value}
                  invalid={fieldState.invalid}
                  onChangeText={field.onChange}
                  onStep={(direction) =>
                    field.onChange(stepLimit(vital, side, field.value, direction, format))
                  }
                />
              )}
            />
          </View>
        ))}
      </Row>
      {[...messages].map((message) => (
        <Text key={message} variant="caption" color="alert" role="alert" aria-live="polite">
          {message}
        </Text>
      ))}
    </>
  );
}

// Any narrower, and "100.4" would not fit between the two buttons.
const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 144 } });
