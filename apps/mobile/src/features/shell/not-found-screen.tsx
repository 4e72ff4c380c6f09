import { useIsFocused } from 'expo-router';
import { EmptyState, goBack, Screen } from '@/components';

/** For an unknown address, and for a link to a record that is gone. */
export function NotFoundScreen({ what = 'page' }: { what?: string }) {
  // A screen is still sliding away when the record that it deleted goes.
  if (!useIsFocused()) return null;
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title={`This ${what} is not here`}
        message="It may have been deleted, or the link may be wrong."
        action={{ label: 'Take me back', onPress: goBack }}
      />
    </Screen>
  );
}
