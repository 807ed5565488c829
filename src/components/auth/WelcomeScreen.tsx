import { router } from 'expo-router';
import { Button, Column, FormError, FormTextField, Screen, WellnessLine } from '@/components/shared';
import { useCloud } from '@/context/cloud';
import { useActionForm } from '@/hooks/useActionForm';
import { emailForm, passwordSignInForm } from '@/lib/accountForms';
import { t } from '@/locales';
import { sendSignInLink } from '@/services/auth/emailLinks';
import { signInWithPassword } from '@/services/auth/passwords';
import { EMAIL_FIELD, PASSWORD_FIELD, thenFocus } from './fields';
import { OtherWay } from './OtherWay';
import { SendLinkButton } from './SendLinkButton';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen() {
  const { auth } = useCloud();
  const form = useActionForm(passwordSignInForm, { email: '', password: '' }, (values) =>
    signInWithPassword(auth, values),
  );
  const open = (pathname: string) => router.push({ pathname, params: { email: form.getValues('email') } });

  async function sendLink() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await sendSignInLink(auth, emailForm.parse(form.getValues()).email);
    router.navigate('/sign-in-link');
  }

  return (
    <Screen>
      <WelcomeHero />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        {...thenFocus(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...PASSWORD_FIELD}
        onSubmitEditing={form.submit}
      />
      <FormError message={form.failure} />
      <Button label={t('account.welcome.signIn')} loading={form.busy} onPress={form.submit} />
      <SendLinkButton label={t('account.welcome.sendLink')} send={sendLink} onFailure={form.fail} />
      <Column gap={0}>
        <OtherWay
          question={t('account.welcome.newHere')}
          label={t('account.welcome.create')}
          onPress={() => open('/create-account')}
        />
        <OtherWay
          question={t('account.welcome.forgot')}
          label={t('account.welcome.reset')}
          onPress={() => open('/reset-password')}
        />
      </Column>
      <WellnessLine />
    </Screen>
  );
}
