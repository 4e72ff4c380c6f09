import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components';
import { accountData, useAccountData } from '@/sync';
import { space } from '@/theme';

/** Stays under every screen for as long as an edit could not be written to the device. */
export function StorageAlert() {
  const failure = useAccountData(({ data }) => data?.writes.failure);
  const { bottom } = useSafeAreaInsets();
  if (!failure) return null;
  return (
    <View style={{ padding: space.sm, paddingBottom: space.sm + bottom }}>
      <Banner
        title="Not saved on this device"
        message="Its storage may be full. Keep Midfoot open, free some space, then retry."
        action={{ label: 'Retry', onPress: () => accountData().writes.flush() }}
      />
    </View>
  );
}
