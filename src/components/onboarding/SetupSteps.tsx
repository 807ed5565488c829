import { View } from 'react-native';
import { Column, IconButton, makeStyles, Mark, Row, Text } from '@/components/shared';
import { t } from '@/locales';
import { radius, size, space } from '@/theme';

const STEPS = [1, 2, 3];

/** The bar above the three steps of a first run: the notice, Baby setup and Pairing. */
export function SetupSteps({ step, onBack }: { step: number; onBack?: () => void }) {
  const styles = useStyles();
  const place = { step, steps: STEPS.length };
  return (
    <Row style={styles.row}>
      <Column grow align="flex-start">
        {onBack ? (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        ) : (
          <Mark size={38} />
        )}
      </Column>
      <Row gap={space.xs}>
        {STEPS.map((each) => (
          <View key={each} style={[styles.bar, each <= step && styles.reached]} />
        ))}
      </Row>
      <Column grow align="flex-end">
        <Text variant="caption" color="muted">
          {t('account.step', place)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { minHeight: size.touch },
  bar: { width: 40, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
