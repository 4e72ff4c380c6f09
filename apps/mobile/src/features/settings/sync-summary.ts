import { countOf } from '@midfoot/shared';
import type { IconName } from '@/components';
import { useOnline } from '@/platform/network';
import { useOutstanding, useSyncStatus } from '@/sync';
import type { StateTone } from '@/theme';

interface SyncSummary {
  text: string;
  icon: IconName;
  /** Set when the lifter may want to know. */
  tone?: StateTone;
}

export function useSyncSummary(): SyncSummary {
  const online = useOnline();
  const problem = useSyncStatus((status) => status.problem);
  const outstanding = useOutstanding();
  const parked = outstanding.filter(({ state }) => state === 'parked').length;

  if (parked)
    return {
      text: `${countOf(parked, 'change')} could not be synced`,
      icon: 'alert-circle-outline',
      tone: 'bad',
    };
  if (!online || problem) {
    const cause = online ? 'Cannot sync right now' : 'Offline';
    const kept = outstanding.length
      ? ` · ${countOf(outstanding.length, 'change')} saved on this device`
      : '';
    return { text: cause + kept, icon: 'cloud-offline-outline', tone: 'caution' };
  }
  if (outstanding.length)
    return {
      text: `Sending ${countOf(outstanding.length, 'change')}`,
      icon: 'cloud-upload-outline',
    };
  return { text: 'Everything is synced', icon: 'cloud-done-outline' };
}
