import { Button } from '@/components/shared';
import { useSession } from '@/context/session';
import { t } from '@/locales';

/** The way out of a first run, where Settings cannot be reached yet. */
export function SignOutLink() {
  return <Button small variant="text" label={t('account.signOut')} onPress={useSession().signOut} />;
}
