import { FloatingTabs } from '@/components/shared';
import { t } from '@/locales';

export default function TabsLayout() {
  return (
    <FloatingTabs
      tabs={[
        { name: 'index', label: t('common.tabs.today'), icon: 'white-balance-sunny' },
        { name: 'feeding', label: t('common.tabs.feeding'), icon: 'baby-bottle-outline' },
        { name: 'sleep', label: t('common.tabs.sleep'), icon: 'weather-night' },
        { name: 'growth', label: t('common.tabs.growth'), icon: 'ruler' },
        { name: 'reports', label: t('common.tabs.reports'), icon: 'file-chart-outline' },
      ]}
    />
  );
}
