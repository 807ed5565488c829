import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './Text';

interface Part {
  value?: string | number;
  unit?: string;
}

interface Props extends Part, Omit<TextProps, 'children'> {
  /** In place of `value` and `unit`, for a quantity such as "8 h 33 min". */
  parts?: readonly Part[];
}

export function HeroNumber({
  value,
  unit,
  parts = [{ value, unit }],
  color = 'text',
  variant = 'hero',
  ...rest
}: Props) {
  return (
    <Text variant={variant} color={color} {...rest}>
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {part.value}
          {part.unit ? <Text color={color === 'text' ? 'secondary' : color}> {part.unit}</Text> : null}
        </Fragment>
      ))}
    </Text>
  );
}

/** A caption over a number. In a `Row` that wraps, several share the width. */
export function Stat({ label, ...number }: Props & { label: string }) {
  return (
    <View accessible style={styles.stat}>
      <Text variant="caption" color="muted" center>
        {label}
      </Text>
      <HeroNumber variant="heading" center {...number} />
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 } });
