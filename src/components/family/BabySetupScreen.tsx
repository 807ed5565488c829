import { randomUUID } from 'expo-crypto';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { MeasureFields } from '@/components/growth/MeasureFields';
import {
  Button,
  Card,
  FormError,
  HeaderCard,
  Screen,
  SectionTitle,
  Text,
  useLeaveGuard,
} from '@/components/shared';
import { useStore } from '@/context/account';
import { useActionForm } from '@/hooks/useActionForm';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { newBabyForm } from '@/lib/babyForm';
import { BLANK_MEASURES } from '@/lib/growth/form';
import { t } from '@/locales';
import { addBaby } from '@/services/family/babies';
import { BabyFields } from './BabyFields';

const BLANK = { name: '', birthDate: null, sex: null, dueDate: null, measures: BLANK_MEASURES };

interface Props {
  header: ReactNode;
  /** Stays in view below the main button. */
  otherWay?: ReactNode;
  onAdded: () => void;
}

export function BabySetupScreen({ header, otherWay, onAdded, children }: PropsWithChildren<Props>) {
  const store = useStore();
  // One id for the form's whole life, so that a double tap cannot make twins.
  const [id] = useState(() => randomUUID());
  const form = useActionForm(newBabyForm(useToday(), useFormat()), BLANK, async (baby) => {
    await store.write((tx) => addBaby(tx, id, baby));
    onAdded();
  });
  useLeaveGuard(form.dirty && !form.busy && !form.formState.isSubmitSuccessful);
  const { control } = form;
  const [birthDate, sex, dueDate] = useWatch({ control, name: ['birthDate', 'sex', 'dueDate'] });

  // The field at fault may be scrolled out of sight.
  const refused = !form.failure && Object.keys(form.formState.errors).length > 0;
  const footer = (
    <>
      <FormError message={form.failure} />
      {refused && (
        <Text variant="caption" color="alert" center>
          {t('account.baby.checkFields')}
        </Text>
      )}
      <Button label={t('account.baby.submit')} loading={form.busy} onPress={form.submit} />
      {otherWay}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <HeaderCard
        eyebrow={t('account.baby.eyebrow')}
        title={t('account.baby.title')}
        subtitle={t('account.baby.subtitle')}
      />
      <Card>
        <BabyFields control={control} />
      </Card>
      <SectionTitle title={t('account.baby.atBirth')} right={t('common.optional')} />
      <MeasureFields
        control={control}
        baby={birthDate && sex ? { birthDate, sex, dueDate } : null}
        date={birthDate}
      />
      {children}
    </Screen>
  );
}
