import { router } from 'expo-router';
import { useState } from 'react';
import { Icon, ListRow, QueryView, RowGroup, Sheet, useToast } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useBabies } from '@/hooks/useFamily';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useStoreAction } from '@/hooks/useStoreAction';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';
import { showBaby } from '@/services/family/babies';
import { JoinSheet } from './JoinSheet';

/** Switches to another baby, adds one or joins one. */
export function BabiesSheet({ onClose }: { onClose: () => void }) {
  const shown = useBaby();
  const babies = useBabies();
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const show = useStoreAction(showBaby);
  const [joining, setJoining] = useState(false);

  const choose = (babyId: string) =>
    show.mutate(babyId, { onSuccess: onClose, onError: (error) => toast(failureMessage(error)) });
  const add = () => {
    onClose();
    router.push('/add-baby');
  };

  if (joining) return <JoinSheet onClose={onClose} />;
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('account.switcher.title')}
      subtitle={t('account.switcher.subtitle')}
    >
      <QueryView query={babies} height={64}>
        {(all) => (
          <RowGroup>
            {all.map(({ id, name, birthDate }) => (
              <ListRow
                key={id}
                icon="baby-face-outline"
                title={name}
                detail={format.age(birthDate, today)}
                right={id === shown.id && <Icon name="check-circle" color="accent" />}
                accessibilityLabel={id === shown.id ? t('account.switcher.shown', { name }) : undefined}
                onPress={() => choose(id)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <RowGroup>
        <ListRow
          icon="plus"
          tone="feeding"
          title={t('account.baby.anotherTitle')}
          detail={t('account.switcher.addDetail')}
          chevron
          onPress={add}
        />
        <ListRow
          icon="key-outline"
          tone="sleep"
          title={t('account.join.title')}
          detail={t('account.switcher.joinDetail')}
          chevron
          onPress={() => setJoining(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
