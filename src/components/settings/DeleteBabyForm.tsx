import { Banner, Button, FormError, FormTextField } from '@/components/shared';
import { useActionForm } from '@/hooks/useActionForm';
import { useFamilyActions } from '@/hooks/useFamily';
import { confirmNameForm } from '@/lib/accountForms';
import type { Baby } from '@/lib/records';
import { t } from '@/locales';

export function DeleteBabyForm({ baby: { id, name } }: { baby: Baby }) {
  const { deleteBaby } = useFamilyActions();
  const form = useActionForm(confirmNameForm(name), { name: '' }, () => deleteBaby(id));
  return (
    <>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('settings.final')}
        detail={t('settings.deleteBaby.consequence', { name })}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('settings.deleteBaby.field')}
        autoCorrect={false}
        autoComplete="off"
      />
      <FormError message={form.failure} />
      <Button
        tone="alert"
        label={t('settings.deleteBaby.submit')}
        loading={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
