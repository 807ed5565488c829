import { Button, ListRow, QueryView, RowGroup, SectionTitle, useToast } from '@/components/shared';
import { useUser } from '@/context/account';
import { useBaby } from '@/context/baby';
import { useFamily, useFamilyActions, useOwnsBaby } from '@/hooks/useFamily';
import type { Membership } from '@/lib/records';
import { t } from '@/locales';
import { InviteCard } from './InviteCard';
import { useConfirmedAction } from './useConfirmedAction';

const ROLE_ROWS = {
  parent: { icon: 'account-heart-outline', tone: 'accent', detail: t('settings.family.parent') },
  caregiver: { icon: 'account-outline', tone: 'sleep', detail: t('settings.family.caregiver') },
} as const;

function RemoveButton({ member }: { member: Membership }) {
  const { removeMember } = useFamilyActions();
  const toast = useToast();
  const names = { name: member.displayName, baby: useBaby().name };
  const removal = useConfirmedAction(() =>
    removeMember(member).then(() => toast(t('settings.family.removed', names))),
  );
  const ask = () =>
    removal.ask({
      title: t('settings.family.removeTitle', names),
      message: t('settings.family.removeMessage', names),
      confirmLabel: t('settings.family.remove'),
    });
  return (
    <Button
      small
      variant="text"
      tone="alert"
      label={t('settings.family.remove')}
      accessibilityLabel={t('settings.family.removeSpoken', names)}
      loading={removal.busy}
      onPress={ask}
    />
  );
}

export function FamilySection() {
  const user = useUser();
  const owned = useOwnsBaby();
  const family = useFamily(useBaby().id);
  // One's own row needs no membership, which a baby made offline does not have yet.
  const others = family.data?.members.filter(({ userId }) => userId !== user.id) ?? [];

  return (
    <>
      <SectionTitle
        title={t('settings.family.title')}
        right={family.data && t('settings.family.count', { count: others.length + 1 })}
      />
      <QueryView query={family} height={180}>
        {({ code }) => (
          <>
            <RowGroup>
              <ListRow
                {...ROLE_ROWS[owned ? 'parent' : 'caregiver']}
                title={t('settings.family.you', { name: user.displayName })}
              />
              {others.map((member) => (
                <ListRow
                  key={member.id}
                  {...ROLE_ROWS[member.role]}
                  title={member.displayName}
                  action={owned && <RemoveButton member={member} />}
                />
              ))}
            </RowGroup>
            <InviteCard code={code} />
          </>
        )}
      </QueryView>
    </>
  );
}
