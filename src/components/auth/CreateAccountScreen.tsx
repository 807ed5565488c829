import { useLocalSearchParams } from 'expo-router';
import { Button, Card, FormError, FormTextField } from '@/components/shared';
import { useSession } from '@/context/session';
import { useActionForm } from '@/hooks/useActionForm';
import { MIN_PASSWORD_LENGTH, newAccountForm } from '@/lib/accountForms';
import { t } from '@/locales';
import { AuthPage, backToWelcome } from './AuthPage';
import { EMAIL_FIELD, OWN_NAME_FIELD, PASSWORD_FIELD, thenFocus } from './fields';
import { OtherWay } from './OtherWay';

export function CreateAccountScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useActionForm(newAccountForm, { displayName: '', email, password: '' }, useSession().signUp);
  const { control, setFocus } = form;
  return (
    <AuthPage
      eyebrow={t('account.create.eyebrow')}
      title={t('account.create.title')}
      subtitle={t('account.create.subtitle')}
    >
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          {...OWN_NAME_FIELD}
          {...thenFocus(() => setFocus('email'))}
        />
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD}
          {...thenFocus(() => setFocus('password'))}
        />
        <FormTextField
          control={control}
          name="password"
          {...PASSWORD_FIELD}
          autoComplete="new-password"
          hint={t('account.create.passwordHint', { length: MIN_PASSWORD_LENGTH })}
          onSubmitEditing={form.submit}
        />
      </Card>
      <FormError message={form.failure} />
      <Button label={t('account.create.submit')} loading={form.busy} onPress={form.submit} />
      <OtherWay
        question={t('account.create.haveOne')}
        label={t('account.welcome.signIn')}
        onPress={backToWelcome}
      />
    </AuthPage>
  );
}
