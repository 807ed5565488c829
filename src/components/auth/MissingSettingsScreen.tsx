import { Card, HeaderCard, Hint, Screen, Text } from '@/components/shared';
import { t } from '@/locales';

/** For whoever made the build: no parent ever sees it. */
export function MissingSettingsScreen({ names }: { names: string[] }) {
  return (
    <Screen>
      <HeaderCard
        eyebrow={t('account.missingSettings.eyebrow')}
        title={t('account.missingSettings.title')}
        subtitle={t('account.missingSettings.subtitle')}
      />
      <Card>
        {names.map((name) => (
          <Text key={name} variant="captionStrong" selectable>
            {name}
          </Text>
        ))}
      </Card>
      <Hint>{t('account.missingSettings.hint')}</Hint>
    </Screen>
  );
}
