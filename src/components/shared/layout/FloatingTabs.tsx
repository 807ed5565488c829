import { LinearGradient } from 'expo-linear-gradient';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { radius, size, space } from '@/theme';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { makeStyles, useTheme } from '../useTheme';
import { cardSurface } from './Card';
import { InsideTabs, useTabBarOffset } from './insets';

interface Props {
  tabs: readonly { name: string; label: string; icon: IconName }[];
}

function TabBar({ tabs, state, navigation }: Props & BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  return (
    <LinearGradient
      colors={[`${colors.background}00`, colors.background]}
      locations={[0, 0.7]}
      style={[styles.dock, { paddingBottom: bottom }]}
    >
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ name, label, icon }) => {
          const active = state.routes[state.index]?.name === name;
          const color = active ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, active && styles.activePill]}>
                <Icon name={icon} color={color} />
              </View>
              <Text
                variant={active ? 'captionStrong' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </LinearGradient>
  );
}

export function FloatingTabs({ tabs }: Props) {
  return (
    <InsideTabs value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={tabs} {...props} />}>
        {tabs.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </InsideTabs>
  );
}

const useStyles = makeStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: size.tabBarMargin,
    alignItems: 'center',
  },
  bar: {
    ...cardSurface(colors),
    boxShadow: `0 6px 20px 4px ${colors.shadow}`,
    borderRadius: radius.xl,
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.column - 2 * size.tabBarMargin,
    height: size.tabBar,
    padding: space.xs,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.lg },
  pill: {
    width: 54,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  activePill: { backgroundColor: colors.accentTint },
}));
