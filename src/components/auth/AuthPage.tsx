import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { HeaderCard, IconButton, Mark, Row, Screen } from '@/components/shared';
import { t } from '@/locales';

export const backToWelcome = () => router.dismissTo('/welcome');

interface Props {
  eyebrow: string;
  title: string;
  subtitle: string;
}

/** The frame of each screen that Welcome leads to. */
export function AuthPage({ children, ...heading }: PropsWithChildren<Props>) {
  const header = (
    <Row spread>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={backToWelcome} />
      <Mark size={38} />
    </Row>
  );
  return (
    <Screen header={header}>
      <HeaderCard {...heading} />
      {children}
    </Screen>
  );
}
