import type { PropsWithChildren } from 'react';
import { Card, Divider, HeroNumber, Hint, Row, SectionTitle, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/locales';

/** A session's score, under the parts that it came from. */
export function ScoreCard({
  subject,
  score,
  children,
}: PropsWithChildren<{ subject: 'feeding' | 'sleep'; score: number }>) {
  const format = useFormat();
  return (
    <>
      <SectionTitle title={t('sessions.howScored')} />
      <Card>
        {children}
        <Divider />
        <Row accessible spread>
          <Text variant="subtitle">{t(`${subject}.score`)}</Text>
          <HeroNumber variant="heading" color={subject} parts={format.parts('score', score)} />
        </Row>
      </Card>
      <Hint>{t('sessions.ownScore')}</Hint>
    </>
  );
}
