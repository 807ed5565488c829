import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, tintOf, type Palette, type Tone } from '@/theme';
import { Touchable } from '../controls/Touchable';
import { makeStyles, useTheme } from '../useTheme';
import { Divider } from './Stacks';

interface CardProps extends ViewProps {
  dense?: boolean;
  tone?: Tone;
  selected?: boolean;
  onPress?: () => void;
}

export function Card({ dense, tone, selected, onPress, style, ...rest }: CardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const look = [
    styles.card,
    dense && styles.dense,
    tone && { backgroundColor: colors[tintOf(tone)], borderColor: `${colors[tone]}66` },
    selected && styles.selected,
    style,
  ];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

/** A card of rows with a rule between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a `RowGroup`, for a list that recycles its rows and so cannot wrap them in a card. */
export function CardSlice({ first, last, children }: PropsWithChildren<{ first: boolean; last: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.firstSlice, last && styles.lastSlice]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

export const cardSurface = (colors: Palette) => ({
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radius.lg,
  boxShadow: `0 4px 12px ${colors.shadow}`,
});

const useStyles = makeStyles((colors) => ({
  card: { ...cardSurface(colors), padding: space.lg, gap: space.sm },
  dense: { paddingHorizontal: space.md, paddingVertical: 12 },
  selected: { borderColor: colors.accent },
  group: { paddingHorizontal: space.gutter, paddingVertical: 2, gap: 0 },
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: space.gutter,
  },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastSlice: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
}));
