import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/theme';
import { Button, type Action } from '../controls/Button';
import { Icon, type IconName } from '../display/Icon';
import { Text, TextOrNode } from '../display/Text';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Stacks';
import { useTheme } from '../useTheme';

interface Props extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: Action;
}

/** A notice. Children, usually buttons, go in a row below its text. */
export function Banner({ tone, icon, title, detail, action, children }: Props) {
  const { colors } = useTheme();
  const urgent = tone === 'alert';
  return (
    <Card
      dense
      tone={tone}
      role={urgent ? 'alert' : 'status'}
      aria-live={urgent ? 'assertive' : 'polite'}
      style={[styles.flat, urgent && { borderColor: colors.alert }]}
    >
      <Row>
        <Icon name={icon} color={tone} />
        <Row grow wrap gap={0}>
          <Column gap={1} style={styles.words}>
            <Text variant={children ? 'subtitle' : 'strong'}>{title}</Text>
            <TextOrNode variant={children ? 'body' : 'caption'} color="secondary">
              {detail}
            </TextOrNode>
          </Column>
          {action && <Button small variant="text" tone={tone} {...action} />}
        </Row>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Card>
  );
}

/** Why a form as a whole was not saved. */
export function FormError({ message }: { message?: string | null }) {
  return message ? <Banner tone="alert" icon="alert-circle-outline" title={message} /> : null;
}

const styles = StyleSheet.create({
  flat: { boxShadow: 'none', paddingVertical: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
