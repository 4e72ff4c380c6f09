import type { FormAnalysis } from '@midfoot/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { EmptyState, List, Screen } from '@/components';
import { AnalysisRow } from '@/features/form-check/analysis-row';
import { useRecords } from '@/sync';
import { CheckChanges } from './check-changes';
import { ComparisonPage } from './comparison-page';
import { usePair } from './pair';
import { PhotoPair } from './photo-pair';
import { VideoPair } from './video-pair';
import { WithPhotoPair } from './with-photo-pair';

const nearestOfLift = (analysis: FormAnalysis, others: readonly FormAnalysis[]) =>
  others.find(({ liftType }) => liftType === analysis.liftType);

function CompareVideos() {
  const done = useRecords('formAnalysis').filter(({ status }) => status === 'done');
  const pair = usePair(done, nearestOfLift);
  if (!pair) {
    return (
      <Screen title="Compare">
        <EmptyState
          icon="git-compare-outline"
          title="This takes two form checks"
          message="Film another set from the same spot, and watch the two side by side."
          action={{ label: 'Check a lift', onPress: () => router.replace('/analysis/new') }}
        />
      </Screen>
    );
  }
  if (pair.changing) {
    return (
      <Screen title="Choose a video" scroll={false} onBack={() => pair.change(undefined)}>
        <List
          items={pair.choices}
          keyOf={({ id }) => id}
          renderItem={(analysis) => (
            <AnalysisRow analysis={analysis} onPress={() => pair.choose(analysis)} />
          )}
        />
      </Screen>
    );
  }
  const { left, right } = pair;
  return (
    <ComparisonPage
      key={left.id + right.id}
      kind="video"
      leftId={left.id}
      rightId={right.id}
      changes={<CheckChanges before={left} after={right} />}
    >
      <VideoPair pair={pair} />
    </ComparisonPage>
  );
}

export function CompareScreen() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  if (kind !== 'photo') return <CompareVideos />;
  return (
    <WithPhotoPair title="Compare">
      {(pair) => (
        <ComparisonPage
          key={pair.left.id + pair.right.id}
          kind="photo"
          leftId={pair.left.id}
          rightId={pair.right.id}
        >
          <PhotoPair pair={pair} />
        </ComparisonPage>
      )}
    </WithPhotoPair>
  );
}
