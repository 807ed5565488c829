import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Banner, Button, Card, FormError, FormTextField } from '@/components/shared';
import { useCloud } from '@/context/cloud';
import { useActionForm } from '@/hooks/useActionForm';
import { emailForm } from '@/lib/accountForms';
import { t } from '@/locales';
import { sendPasswordReset } from '@/services/auth/passwords';
import { AuthPage, backToWelcome } from './AuthPage';
import { EMAIL_FIELD } from './fields';

export function ResetPasswordScreen() {
  const { auth } = useCloud();
  const typed = useLocalSearchParams<{ email?: string }>();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useActionForm(emailForm, { email: typed.email ?? '' }, async ({ email }) => {
    setSentTo(null);
    await sendPasswordReset(auth, email);
    setSentTo(email);
  });
  return (
    <AuthPage
      eyebrow={t('account.reset.eyebrow')}
      title={t('account.reset.title')}
      subtitle={t('account.reset.subtitle')}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="email"
          {...EMAIL_FIELD}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </Card>
      <FormError message={form.failure} />
      {sentTo && (
        <Banner
          tone="accent"
          icon="email-check-outline"
          title={t('account.reset.sentTitle')}
          detail={t('account.reset.sent', { email: sentTo })}
        />
      )}
      <Button label={t('account.reset.submit')} loading={form.busy} onPress={form.submit} />
      <Button small variant="text" label={t('account.reset.back')} onPress={backToWelcome} />
    </AuthPage>
  );
}
