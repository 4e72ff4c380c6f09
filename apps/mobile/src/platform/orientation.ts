import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Once any screen has asked to turn, Android turns every screen that does not ask to stay. */
export const USUAL_ORIENTATION = Platform.OS === 'android' ? 'portrait_up' : undefined;

/**
 * Lets the screen turn with the phone while the caller is mounted. Android's camera films the way
 * up that the screen was when it started; an iPhone's follows the phone by itself.
 */
export function useTurningScreen(): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    navigation.setOptions({ orientation: 'all' });
    return () => navigation.setOptions({ orientation: USUAL_ORIENTATION });
  }, [navigation]);
}
