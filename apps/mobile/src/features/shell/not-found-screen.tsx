import { EmptyState, goBack, Screen } from '@/components';

/** For an unknown address, and for a link to a record that is gone. */
export function NotFoundScreen({ what = 'page' }: { what?: string }) {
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
