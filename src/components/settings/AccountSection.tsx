import { useState } from 'react';
import { ListRow, RowGroup, SectionTitle, Sheet, Spinner } from '@/components/shared';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import { useSession } from '@/context/session';
import { useFamilyActions, useOwnsBaby } from '@/hooks/useFamily';
import { t } from '@/locales';
import { countQueued } from '@/services/store';
import { useAccountDeletion } from './AccountDeletion';
import { DeleteBabyForm } from './DeleteBabyForm';
import { useConfirmedAction } from './useConfirmedAction';

function SignOutRow() {
  const store = useStore();
  const signOut = useConfirmedAction(useSession().signOut);
  async function ask() {
    const message = t('settings.signOut.message');
    await signOut.ask({
      title: t('settings.signOut.title'),
      message: (await store.read(countQueued)) ? t('settings.signOut.unsynced', { message }) : message,
      confirmLabel: t('account.signOut'),
    });
  }
  return (
    <ListRow icon="logout" title={t('account.signOut')} detail={t('settings.signOut.detail')} onPress={ask} />
  );
}

function LeaveRow() {
  const { id, name } = useBaby();
  const { leave } = useFamilyActions();
  const leaving = useConfirmedAction(() => leave(id));
  const ask = () =>
    leaving.ask({
      title: t('settings.leave.title', { name }),
      message: t('settings.leave.message'),
      confirmLabel: t('settings.leave.confirm'),
    });
  return (
    <ListRow
      icon="account-minus-outline"
      tone="alert"
      title={t('settings.leave.row', { name })}
      detail={t('settings.leave.detail')}
      right={leaving.busy && <Spinner />}
      onPress={ask}
    />
  );
}

function DeleteBabyRow() {
  const baby = useBaby();
  const [open, setOpen] = useState(false);
  const title = t('settings.deleteBaby.title', { name: baby.name });
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="alert"
        title={title}
        detail={t('settings.deleteBaby.detail')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <DeleteBabyForm baby={baby} />
      </Sheet>
    </>
  );
}

export function AccountSection() {
  return (
    <>
      <SectionTitle title={t('settings.deleteAccount.section')} />
      <RowGroup>
        <SignOutRow />
        {useOwnsBaby() ? <DeleteBabyRow /> : <LeaveRow />}
        <ListRow
          icon="account-remove-outline"
          tone="alert"
          title={t('settings.deleteAccount.title')}
          detail={t('settings.deleteAccount.detail')}
          onPress={useAccountDeletion()}
        />
      </RowGroup>
    </>
  );
}
