import { StyleSheet } from 'react-native';
import { Button, FormError, FormTextField, Sheet, useToast } from '@/components/shared';
import { useStore } from '@/context/account';
import { useCloud } from '@/context/cloud';
import { useActionForm } from '@/hooks/useActionForm';
import { joinForm } from '@/lib/accountForms';
import { t } from '@/locales';
import { joinBaby } from '@/services/family/members';
import { fonts } from '@/typography';

export function JoinSheet({ onClose }: { onClose: () => void }) {
  const cloud = useCloud();
  const store = useStore();
  const toast = useToast();
  const form = useActionForm(joinForm, { code: '' }, async ({ code }) => {
    if (!(await joinBaby(cloud, store, code))) toast(t('account.join.slow'));
    onClose();
  });
  return (
    <Sheet open onClose={onClose} title={t('account.join.title')} subtitle={t('account.join.subtitle')}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('account.join.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      <FormError message={form.failure} />
      <Button label={t('account.join.submit')} loading={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: 4, textAlign: 'center' },
});
