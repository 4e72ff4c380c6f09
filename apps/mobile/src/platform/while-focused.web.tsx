import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** In a browser a covered tab would stay in the page, where the Tab key still reaches it. */
export function WhileFocused({ children }: { children: ReactNode }) {
  return <View style={{ flex: 1, display: useIsFocused() ? 'flex' : 'none' }}>{children}</View>;
}
