import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Column, HeaderCard, HeroNumber, Text } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import type { Part } from '@/lib/format';

/** A tab's header, under the baby's name and age. */
export function BabyHeader(props: Omit<ComponentProps<typeof HeaderCard>, 'eyebrow'>) {
  const { name, birthDate } = useBaby();
  const age = useFormat().ageBrief(birthDate, useToday());
  return <HeaderCard eyebrow={`${name} · ${age}`} {...props} />;
}

export function HeaderFigure({ parts, caption }: { parts: Part[]; caption: string }) {
  return (
    <Column accessible gap={0} align="flex-end" style={styles.figure}>
      <HeroNumber variant="title" parts={parts} style={styles.right} />
      <Text variant="caption" color="secondary" style={styles.right}>
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '50%' }, right: { textAlign: 'right' } });
