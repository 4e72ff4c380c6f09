import { router } from 'expo-router';
import { IconButton, ViewsTab } from '@/components';
import { LogView } from '@/features/log/log-view';
import { PlansView } from '@/features/plans/plans-view';
import { ScheduleView } from '@/features/plans/schedule-view';
import { SyncIndicator } from '@/features/settings/sync-indicator';
import { WarmupView } from '@/features/warmup/warmup-view';

const VIEWS = [
  { value: 'log', label: 'Log', View: LogView },
  { value: 'schedule', label: 'Schedule', View: ScheduleView },
  { value: 'plans', label: 'Plans', View: PlansView },
  { value: 'warmup', label: 'Warm-up', View: WarmupView },
] as const;

export function TrainScreen() {
  return (
    <ViewsTab
      title="Train"
      views={VIEWS}
      actions={
        <>
          <SyncIndicator />
          <IconButton
            icon="calculator-outline"
            label="Plate calculator"
            onPress={() => router.push('/plates')}
          />
        </>
      }
    />
  );
}
