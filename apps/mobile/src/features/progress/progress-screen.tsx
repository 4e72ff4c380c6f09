import { router } from 'expo-router';
import { BelowFold, IconButton, Scroll, ViewsTab } from '@/components';
import { BodyView } from '@/features/body/body-view';
import { GoalChecklist } from '@/features/goals/goal-checklist';
import { MusclesView } from '@/features/muscles/muscles-view';
import { PhotosView } from '@/features/photos/photos-view';
import { StrengthSummary } from '@/features/strength/strength-summary';
import { useRecords } from '@/sync';
import { FormScoreTrend } from './form-score-trend';
import { RunningSummary } from './running-summary';

function RecordsView() {
  const runs = useRecords('cardioEntry').filter(({ type }) => type === 'run');
  const mostlyRuns = runs.length > useRecords('workout').length;
  return (
    <Scroll>
      {mostlyRuns && <RunningSummary />}
      <StrengthSummary />
      <BelowFold>
        <GoalChecklist most={8} />
        <FormScoreTrend />
        {!mostlyRuns && <RunningSummary />}
      </BelowFold>
    </Scroll>
  );
}

const VIEWS = [
  { value: 'body', label: 'Body', View: BodyView },
  { value: 'photos', label: 'Photos', View: PhotosView },
  { value: 'prs', label: 'PRs', View: RecordsView },
  { value: 'muscles', label: 'Muscles', View: MusclesView },
] as const;

export function ProgressScreen() {
  return (
    <ViewsTab
      title="Progress"
      views={VIEWS}
      actions={
        <IconButton icon="book-outline" label="Report" onPress={() => router.navigate('/report')} />
      }
    />
  );
}
