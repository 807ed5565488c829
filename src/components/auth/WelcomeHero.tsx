import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GradientCard, Mark, Text } from '@/components/shared';
import { t } from '@/locales';
import { palettes, radius, space } from '@/theme';

const SHORT_PHONE = 760;

export function WelcomeHero() {
  const markSize = useWindowDimensions().height < SHORT_PHONE ? 56 : 112;
  return (
    <GradientCard style={styles.card}>
      <View style={[styles.disc, { padding: markSize / 7 }]}>
        <Mark size={markSize} />
      </View>
      <Text variant="display" role="heading">
        {t('account.appName')}
      </Text>
      <Text variant="lead" color="secondary" center style={styles.tagline}>
        {t('account.welcome.tagline')}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', marginBottom: space.sm },
  // The bird is dark green, so its disc stays light in the dark too.
  disc: { backgroundColor: palettes.light.card, borderRadius: radius.pill },
  tagline: { maxWidth: 290 },
});
