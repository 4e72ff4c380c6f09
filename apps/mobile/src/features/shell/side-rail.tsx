import { router, usePathname } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable, Wordmark } from '@/components';
import { corner, space, themedStyles, TOUCH } from '@/theme';
import { SHORTCUTS, TABS, type Destination } from './destinations';

// Leaving and arriving are one move, so that a form with unsaved changes can hold up both.
const goTo = (href: string) =>
  router.canDismiss() ? router.dismissTo(href) : router.navigate(href);

function RailLink({ href, label, icon, activeIcon }: Destination) {
  const styles = useStyles();
  const active = usePathname() === href;
  const tone = active ? 'accent' : 'soft';
  return (
    <Touchable
      role="link"
      aria-current={active ? 'page' : undefined}
      feedback="fill"
      onPress={() => active || goTo(href)}
      style={[styles.link, active && styles.active]}
    >
      <Icon name={active ? activeIcon : icon} tone={tone} />
      <Text kind="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SideRail() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Wordmark />
        </View>
        {TABS.map((tab) => (
          <RailLink key={tab.href} {...tab} />
        ))}
        <Text kind="caps" tone="faint" style={styles.heading}>
          More
        </Text>
        {SHORTCUTS.map((shortcut) => (
          <RailLink key={shortcut.href} {...shortcut} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  rail: { width: 248, borderRightWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  content: { gap: space.xs, padding: space.md },
  brand: { paddingHorizontal: space.sm, paddingTop: 6, paddingBottom: space.lg },
  heading: { paddingHorizontal: space.md, paddingTop: space.xl, paddingBottom: space.xs },
  link: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  label: { flex: 1 },
  active: { backgroundColor: palette.tint.accent },
}));
