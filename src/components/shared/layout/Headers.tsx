import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '@/locales';
import { radius, space } from '@/theme';
import { IconButton } from '../controls/Button';
import { Text, TextOrNode } from '../display/Text';
import { makeStyles, useTheme } from '../useTheme';
import { cardSurface } from './Card';
import { Column, Row } from './Stacks';

export function GradientCard({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.gradientFrom, colors.gradientTo]}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={[styles.gradient, style]}
    >
      {children}
    </LinearGradient>
  );
}

interface HeaderCardProps extends PropsWithChildren {
  eyebrow: string;
  title: ReactNode;
  subtitle?: string;
  right?: ReactNode;
}

/** Opens a tab or a setup step. Children go below a rule. */
export function HeaderCard({ eyebrow, title, subtitle, right, children }: HeaderCardProps) {
  const styles = useStyles();
  return (
    <GradientCard>
      <Row>
        <Column grow gap={4}>
          <View style={styles.eyebrow}>
            <Text
              variant="eyebrow"
              color="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.capitals}
            >
              {eyebrow}
            </Text>
          </View>
          <TextOrNode variant="title" role="heading" numberOfLines={3}>
            {title}
          </TextOrNode>
          <TextOrNode variant="lead" color="secondary">
            {subtitle}
          </TextOrNode>
        </Column>
        {right}
      </Row>
      {children ? <View style={styles.below}>{children}</View> : null}
    </GradientCard>
  );
}

/** A screen opened by a link or a notification has nothing behind it, so back leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface BackHeaderProps {
  title: string;
  subtitle?: string;
  right?: ReactNode;
  onBack?: () => void;
}

export function BackHeader({ title, subtitle, right, onBack = goBack }: BackHeaderProps) {
  return (
    <Row gap={12}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <Column grow gap={0}>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title}
        </Text>
        <TextOrNode variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </TextOrNode>
      </Column>
      {right}
    </Row>
  );
}

export function SectionTitle({ title, right }: { title: string; right?: ReactNode }) {
  const styles = useStyles();
  return (
    <Row spread wrap gap={space.xs} style={styles.section}>
      <Row gap={8} style={styles.shrink}>
        <View style={styles.bar} />
        <Text variant="section" role="heading">
          {title}
        </Text>
      </Row>
      <TextOrNode color="muted">{right}</TextOrNode>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  gradient: { ...cardSurface(colors), paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  eyebrow: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 4,
  },
  capitals: { textTransform: 'uppercase' },
  below: { borderTopWidth: 1, borderColor: `${colors.outline}40`, paddingTop: 8, marginBottom: -4 },
  section: { paddingTop: 4, paddingHorizontal: 2 },
  shrink: { flexShrink: 1 },
  bar: { width: 3, height: 16, borderRadius: 2, backgroundColor: colors.accent },
}));
