import { useState } from 'react';
import { Banner, Button, Card, Sheet, Text } from '@/components/shared';
import { useUnsavedEdits } from '@/hooks/useUnsavedEdits';
import { t } from '@/locales';

/** Tells of an edit that sync has undone, and keeps what was typed until its author lets it go. */
export function UnsavedNotice() {
  const { edits, dismiss } = useUnsavedEdits();
  const [shownId, setShownId] = useState<number | null>(null);
  const [edit] = edits;
  if (!edit) return null;

  const subject = t(`sync.subjects.${edit.kind}`, { defaultValue: t('sync.subjects.other') });
  const action = edit.typed
    ? { label: t('sync.unsaved.show'), onPress: () => setShownId(edit.id) }
    : { label: t('sync.unsaved.dismiss'), onPress: () => dismiss(edit.id) };
  return (
    <>
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        title={t('sync.unsaved.title', { subject })}
        detail={t(`sync.unsaved.${edit.reason}`)}
        action={action}
      />
      <Sheet
        open={shownId === edit.id}
        onClose={() => setShownId(null)}
        title={t('sync.unsaved.typed')}
        subtitle={t('sync.unsaved.copyHint')}
      >
        <Card>
          <Text variant="lead" selectable>
            {edit.typed}
          </Text>
        </Card>
        <Button variant="outlined" label={t('sync.unsaved.discard')} onPress={() => dismiss(edit.id)} />
      </Sheet>
    </>
  );
}
