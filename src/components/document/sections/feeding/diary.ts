import type { FeedingFigures } from '@/lib/figures';
import { t } from '@/locales';
import { present } from '../../layout';
import type { LegendKey } from '../../parts/Legend';
import type { Brief, SectionContent } from '../../section';

export function feedingLayer(
  { format, frame }: Brief,
  { diary, byDay }: FeedingFigures,
): SectionContent['diary'] {
  const [bottles, breastfeeds] = ['bottle', 'breast'].map((kind) =>
    diary.some(({ source }) => source === kind),
  );
  const quantity = breastfeeds && !bottles ? 'minutes' : 'volume';
  return {
    dots: diary.map(({ at, source }) => ({ at, hollow: source === 'breast' })),
    legend: present<LegendKey>([
      bottles && { label: t('document.feeding.source.bottle'), mark: 'dot', color: 'feeding' },
      breastfeeds && { label: t('document.feeding.source.breast'), mark: 'dot', outline: 'feeding' },
    ]),
    column: {
      title: t(`document.feeding.diaryColumn.${quantity}`, { unit: format.unit(quantity) }),
      cells: byDay.slice(-frame.diary.length).map(({ date, partial, bottleMl, breastMin }) => ({
        date,
        partial,
        text: format.value(quantity, quantity === 'volume' ? bottleMl : breastMin),
      })),
    },
  };
}
