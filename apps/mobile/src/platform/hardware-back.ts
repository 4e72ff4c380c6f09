import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack`, Android's Back button calls it instead of closing the app. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
