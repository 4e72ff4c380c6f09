import { isUnreachable, NEEDS_CONNECTION } from '@/api';
import { Banner } from '@/components';
import { useOnline } from '@/platform/network';

interface StaleNoticeProps {
  query: { data: unknown; error: Error | null; refetch: () => unknown };
}

/** Says when the standings on screen are not live. */
export function StaleNotice({ query: { data, error, refetch } }: StaleNoticeProps) {
  const online = useOnline();
  if (online && !error) return null;
  return (
    <Banner
      tone="caution"
      icon="cloud-offline"
      title={error && !isUnreachable(error) ? error.message : NEEDS_CONNECTION}
      message={
        data
          ? 'These standings are from your last visit. What you log meanwhile still counts.'
          : 'Standings show once you are back online.'
      }
      action={online ? { label: 'Retry', onPress: refetch } : undefined}
    />
  );
}
