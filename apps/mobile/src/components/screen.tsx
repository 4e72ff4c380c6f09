import { useIsFocused } from 'expo-router';
import type { ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/platform/form-scroll-view';
import { pageWidth, space, themedStyles } from '@/theme';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { Toasts } from './toast';

/** A screen's scrolling content, with the page's margins and the gap between its sections. */
export function Scroll({
  ref,
  children,
}: {
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <FormScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </FormScrollView>
  );
}

// Apart from `Screen`, so that gaining or losing focus redraws nothing else.
function FocusedToasts() {
  return useIsFocused() ? <Toasts /> : null;
}

interface ScreenProps extends Partial<ScreenHeaderProps> {
  width?: keyof typeof pageWidth;
  /** Stays under the header: a segmented control, a search field. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `false` when the children bring their own `Scroll` or `List`. */
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, width, keyboard and toasts. */
export function Screen({
  title,
  width = 'list',
  pinned,
  footer,
  scroll = true,
  children,
  ...header
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar.
  const bottom = header.tab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View
        style={[
          styles.column,
          { maxWidth: pageWidth[width], paddingTop: insets.top, paddingBottom: bottom },
        ]}
      >
        {title !== undefined && <ScreenHeader title={title} {...header} />}
        {pinned && <View style={styles.pinned}>{pinned}</View>}
        <View style={styles.body}>
          {scroll ? <Scroll>{children}</Scroll> : children}
          <FocusedToasts />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%' },
  pinned: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.xl,
    padding: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xxl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
}));
