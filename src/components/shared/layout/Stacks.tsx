import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  /** Takes an equal share of its parent's free space. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap = space.sm, align, grow, style, ...rest }: StackProps) {
  return <View style={[{ gap, alignItems: align }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ align = 'center', spread, wrap, style, ...rest }: RowProps) {
  return (
    <Column
      align={align}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

export const Divider = () => <PaperDivider bold />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
