import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { OpenWorkoutBar } from '@/features/workout/open-workout-bar';
import { WhileFocused } from '@/platform/while-focused';
import { themedStyles, useFits } from '@/theme';
import { TABS, type Destination } from './destinations';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: Destination;
  name: string;
  params?: object;
  active: boolean;
}

function TabButton({
  tab: { label, icon, activeIcon },
  name,
  params,
  active,
  navigation,
}: TabButtonProps) {
  const styles = useStyles();
  const tone = active ? 'accent' : 'faint';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      repeatable
      onPress={() => navigation.navigate(name, params)}
      style={styles.tab}
    >
      <Icon name={active ? activeIcon : icon} size={24} tone={tone} />
      <Text kind="tiny" tone={tone} numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  if (useFits('rail')) return <View style={{ height: insets.bottom }} />;
  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => {
        const name = tab.href.slice(1) || 'index';
        const route = state.routes.find((candidate) => candidate.name === name);
        const active = route === state.routes[state.index];
        return (
          <TabButton key={name} {...{ tab, name, active, navigation }} params={route?.params} />
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
      tabBar={(props) => (
        <>
          <OpenWorkoutBar />
          <TabBar {...props} />
        </>
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  tab: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { letterSpacing: -0.2 },
}));
