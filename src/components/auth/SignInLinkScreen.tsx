import { useEffect, useState } from 'react';
import { Button, Card, FormError, FormTextField, useToast } from '@/components/shared';
import { useCloud } from '@/context/cloud';
import { useActionForm } from '@/hooks/useActionForm';
import { useOpenedLink } from '@/hooks/useOpenedLink';
import { emailForm, linkSignInForm } from '@/lib/accountForms';
import { t } from '@/locales';
import { linkSentTo, sendSignInLink, signInWithLink } from '@/services/auth/emailLinks';
import { AuthPage } from './AuthPage';
import { EMAIL_FIELD, LINK_FIELD } from './fields';
import { SendLinkButton } from './SendLinkButton';

/** Waits for the emailed link, which may open the app or be pasted. */
export function SignInLinkScreen() {
  const { auth } = useCloud();
  const toast = useToast();
  const [opened, setOpened] = useState(false);
  const form = useActionForm(linkSignInForm, { email: '', link: '' }, ({ email, link }) =>
    signInWithLink(auth, email, link),
  );

  // The address is never taken from the link, or a stranger's link could sign a parent in to their account.
  const { setValue } = form;
  useEffect(() => {
    void linkSentTo().then((email) => email && setValue('email', email));
  }, [setValue]);

  useOpenedLink('signIn', async (link) => {
    setOpened(true);
    setValue('link', link);
    if (await linkSentTo()) form.submit();
  });

  async function resend() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const { email } = emailForm.parse(form.getValues());
    await sendSignInLink(auth, email);
    form.reset({ email, link: '' });
    setOpened(false);
    toast(t('account.link.resent', { email }));
  }

  return (
    <AuthPage
      eyebrow={t('account.link.eyebrow')}
      title={t(opened ? 'account.link.openedTitle' : 'account.link.title')}
      subtitle={t(opened ? 'account.link.openedSubtitle' : 'account.link.subtitle')}
    >
      <Card>
        <FormTextField control={form.control} name="email" {...EMAIL_FIELD} />
        <FormTextField control={form.control} name="link" {...LINK_FIELD} onSubmitEditing={form.submit} />
      </Card>
      <FormError message={form.failure} />
      <Button label={t('account.link.submit')} loading={form.busy} onPress={form.submit} />
      <SendLinkButton label={t('account.link.resend')} send={resend} onFailure={form.fail} />
    </AuthPage>
  );
}
