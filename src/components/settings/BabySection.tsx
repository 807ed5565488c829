import { router } from 'expo-router';
import { useState } from 'react';
import { BabiesSheet } from '@/components/family/BabiesSheet';
import { BabyFields } from '@/components/family/BabyFields';
import { ListRow, RowGroup, SectionTitle } from '@/components/shared';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import { useActionForm } from '@/hooks/useActionForm';
import { useOwnsBaby } from '@/hooks/useFamily';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { babyDetailsForm } from '@/lib/babyForm';
import { t } from '@/locales';
import { editBaby } from '@/services/family/babies';
import { FormSheet } from './FormSheet';

function DetailsSheet({ onClose }: { onClose: () => void }) {
  const store = useStore();
  const baby = useBaby();
  const form = useActionForm(babyDetailsForm(useToday()), baby, (details) =>
    store.write((tx) => editBaby(tx, baby, details)).then(onClose),
  );
  return (
    <FormSheet title={t('settings.baby.edit')} form={form} onClose={onClose}>
      <BabyFields control={form.control} saved />
    </FormSheet>
  );
}

export function BabySection() {
  const { name, sex, birthDate, dueDate } = useBaby();
  const owned = useOwnsBaby();
  const format = useFormat();
  const [sheet, setSheet] = useState<'details' | 'babies' | null>(null);
  const close = () => setSheet(null);
  const born = t('settings.baby.born', { sex: t(`account.baby.${sex}`), date: format.date(birthDate) });

  return (
    <>
      <SectionTitle title={t('settings.baby.title')} right={format.age(birthDate, useToday())} />
      <RowGroup>
        <ListRow
          icon="baby-face-outline"
          title={name}
          detail={dueDate ? t('settings.baby.due', { born, date: format.date(dueDate) }) : born}
          chevron={owned}
          onPress={owned ? () => setSheet('details') : undefined}
        />
        <ListRow
          icon="bell-outline"
          tone="vitals"
          title={t('settings.baby.alerts')}
          detail={t('settings.baby.alertsDetail')}
          chevron
          onPress={() => router.push('/notify')}
        />
        <ListRow
          icon="swap-horizontal"
          tone="feeding"
          title={t('settings.baby.switch')}
          detail={t('settings.baby.switchDetail')}
          chevron
          onPress={() => setSheet('babies')}
        />
      </RowGroup>
      {sheet === 'details' && <DetailsSheet onClose={close} />}
      {sheet === 'babies' && <BabiesSheet onClose={close} />}
    </>
  );
}
