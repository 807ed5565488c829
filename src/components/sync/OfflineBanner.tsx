import { Banner } from '@/components/shared';
import { useSync } from '@/context/sync';
import { useHasHeldChanges } from '@/hooks/useUnsavedEdits';
import { t } from '@/locales';

/** Shows while this phone's changes cannot reach the others. */
export function OfflineBanner() {
  const { offline } = useSync();
  const held = useHasHeldChanges();
  if (offline) return <Banner tone="warning" icon="cloud-off-outline" title={t('sync.offline')} />;
  if (!held) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={t('sync.held.title')}
      detail={t('sync.held.detail')}
    />
  );
}
