import type { PropsWithChildren } from 'react';
import { t } from '@/locales';
import { space } from '@/theme';
import { Row } from '../layout/Stacks';
import { Icon } from './Icon';
import { Text } from './Text';

export function Hint({ children }: PropsWithChildren) {
  return (
    <Row gap={space.xs} align="flex-start">
      <Icon name="information-outline" size={17} color="muted" />
      <Text variant="caption" color="muted">
        {children}
      </Text>
    </Row>
  );
}

export function WellnessLine() {
  return (
    <Text variant="caption" color="muted" center>
      {t('common.wellness')}
    </Text>
  );
}
