import type { PropsWithChildren } from 'react';
import { Button, FormError, Sheet } from '@/components/shared';
import { t } from '@/locales';

interface Props {
  title: string;
  form: { dirty: boolean; busy: boolean; failure?: string; submit: () => void };
  onClose: () => void;
}

export function FormSheet({ title, form, onClose, children }: PropsWithChildren<Props>) {
  return (
    <Sheet open onClose={onClose} title={title} dirty={form.dirty}>
      {children}
      <FormError message={form.failure} />
      <Button label={t('common.save')} loading={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
