import { useState } from 'react';
import { LINK_FIELD, PASSWORD_FIELD } from '@/components/auth/fields';
import { SendLinkButton } from '@/components/auth/SendLinkButton';
import { Banner, Button, FormError, FormTextField, useToast } from '@/components/shared';
import { useCloud } from '@/context/cloud';
import { useActionForm } from '@/hooks/useActionForm';
import { proofForm } from '@/lib/accountForms';
import { t } from '@/locales';
import { deleteAccount } from '@/services/auth/deleteAccount';
import { sendDeletionLink } from '@/services/auth/emailLinks';

export function DeleteAccountForm({ email, openedLink }: { email: string; openedLink: string | null }) {
  const { auth } = useCloud();
  const toast = useToast();
  const [byLink, setByLink] = useState(openedLink !== null);
  const form = useActionForm(
    proofForm(byLink ? 'link' : 'password'),
    { secret: openedLink ?? '' },
    async (proof) => {
      await deleteAccount(auth, proof);
      toast(t('settings.deleteAccount.done'));
    },
  );
  const changeWay = () => {
    setByLink(!byLink);
    form.reset({ secret: '' });
  };
  const field = byLink
    ? { ...LINK_FIELD, hint: t('settings.deleteAccount.linkSent', { email }) }
    : { ...PASSWORD_FIELD, hint: t('settings.deleteAccount.passwordHint') };

  return (
    <>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('settings.final')}
        detail={t('settings.deleteAccount.consequence')}
      />
      <FormTextField control={form.control} name="secret" {...field} enterKeyHint="done" />
      <FormError message={form.failure} />
      <Button
        tone="alert"
        label={t('settings.deleteAccount.submit')}
        loading={form.busy}
        onPress={form.submit}
      />
      {byLink ? (
        <Button variant="tonal" label={t('settings.deleteAccount.usePassword')} onPress={changeWay} />
      ) : (
        <SendLinkButton
          label={t('settings.deleteAccount.useLink')}
          send={() => sendDeletionLink(auth, email).then(changeWay)}
          onFailure={form.fail}
        />
      )}
    </>
  );
}
