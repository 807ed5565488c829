import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { t } from '@/locales';
import { radius, space, type Tone } from '@/theme';
import { Button, type Action } from '../controls/Button';
import { TintedIcon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { makeStyles } from '../useTheme';

const pulse = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ height = 120 }: { height?: number }) {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { height }, !still && pulse]}
    />
  );
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.empty}>
      <TintedIcon icon={icon} tone={tone} size={56} />
      <Text variant="section" center>
        {title}
      </Text>
      <Text color="secondary" center>
        {message}
      </Text>
      {action && <Button small variant="tonal" {...action} />}
    </Card>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="alert"
      title={t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** The skeleton's height. */
  height?: number;
  children: (data: Data) => ReactNode;
}

/** A failed refresh hides the last answer too: figures that have stopped updating must not look current. */
export function QueryView<Data>({ query, height, children }: QueryViewProps<Data>) {
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return query.data === undefined ? <Skeleton height={height} /> : children(query.data);
}

const useStyles = makeStyles((colors) => ({
  skeleton: { backgroundColor: colors.border, borderRadius: radius.lg },
  empty: { alignItems: 'center', paddingVertical: space.xl },
}));
