import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/theme';
import { Touchable } from '../controls/Touchable';
import { Icon, TintedIcon, type IconName } from '../display/Icon';
import { TextOrNode } from '../display/Text';
import { Column, Row } from './Stacks';

interface Props {
  icon?: IconName;
  tone?: Tone;
  title: ReactNode;
  detail?: ReactNode;
  right?: ReactNode;
  /** A control of its own. It sits beside the row, since a button cannot hold another. */
  action?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  icon,
  tone,
  title,
  detail,
  right,
  action,
  chevron,
  onPress,
  accessibilityLabel,
}: Props) {
  const content = (
    <>
      {icon && <TintedIcon icon={icon} tone={tone} />}
      <Column grow gap={1}>
        <TextOrNode variant="strong">{title}</TextOrNode>
        <TextOrNode variant="caption" color="muted">
          {detail}
        </TextOrNode>
      </Column>
      <TextOrNode color="secondary" style={styles.right}>
        {right}
      </TextOrNode>
      {chevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <Row gap={space.xs}>
      {onPress ? (
        <Touchable onPress={onPress} aria-label={accessibilityLabel} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: size.control,
    paddingVertical: space.sm,
  },
  right: { maxWidth: '45%', textAlign: 'right' },
});
