import { Banner } from '@/components/shared';
import { useSync } from '@/context/sync';
import { t } from '@/locales';

export function OfflineBanner() {
  return useSync().offline ? (
    <Banner tone="warning" icon="cloud-off-outline" title={t('sync.offline')} />
  ) : null;
}
