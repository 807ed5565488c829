import { createContext, useState, type PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';
import { QueryView, Sheet, Text } from '@/components/shared';
import { useRequired } from '@/context/required';
import { useBabies } from '@/hooks/useFamily';
import { useOpenedLink } from '@/hooks/useOpenedLink';
import { t } from '@/locales';
import type { Identity } from '@/services/auth/identity';
import { DeleteAccountForm } from './DeleteAccountForm';
import { DeleteBabyForm } from './DeleteBabyForm';

const OpenContext = createContext<((open: true) => void) | null>(null);

export function useAccountDeletion() {
  const setOpen = useRequired(OpenContext);
  return () => setOpen(true);
}

function Steps({ identity, openedLink }: { identity: Identity; openedLink: string | null }) {
  return (
    <QueryView query={useBabies()}>
      {(babies) => {
        const owned = babies.filter(({ ownerId }) => ownerId === identity.id);
        const [next] = owned;
        if (!next)
          return <DeleteAccountForm key={openedLink} email={identity.email} openedLink={openedLink} />;
        return (
          <>
            <Text variant="lead">
              {t('settings.deleteAccount.babiesFirst', { count: owned.length, name: next.name })}
            </Text>
            <DeleteBabyForm key={next.id} baby={next} />
          </>
        );
      }}
    </QueryView>
  );
}

/** Leads through deleting an account. It sits above the screens, which end with the owner's last baby. */
export function AccountDeletion({ identity, children }: PropsWithChildren<{ identity: Identity }>) {
  const [open, setOpen] = useState(false);
  const [openedLink, setOpenedLink] = useState<string | null>(null);
  useOpenedLink('deleteAccount', setOpenedLink);
  const close = () => {
    setOpen(false);
    setOpenedLink(null);
  };

  return (
    <Portal.Host>
      <OpenContext value={setOpen}>{children}</OpenContext>
      <Sheet
        open={open || openedLink !== null}
        onClose={close}
        title={t('settings.deleteAccount.title')}
        subtitle={identity.email}
      >
        <Steps identity={identity} openedLink={openedLink} />
      </Sheet>
    </Portal.Host>
  );
}
