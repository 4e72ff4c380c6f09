import { router } from 'expo-router';
import { IconButton } from '@/components';
import { useSyncSummary } from './sync-summary';

/** A header icon that appears only while syncing is held up. */
export function SyncIndicator() {
  const { text, icon, tone } = useSyncSummary();
  return tone ? (
    <IconButton
      icon={icon}
      tone={tone}
      label={text}
      onPress={() => router.navigate('/settings/sync')}
    />
  ) : null;
}
