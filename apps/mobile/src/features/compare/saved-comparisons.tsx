import { capitalize, formatDay, LIFT_LABELS, type Comparison } from '@midfoot/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Row, Rows, Section } from '@/components';
import { useRecords } from '@/sync';

const FEW = 4;

/** The name and day of each video or photo, by id. */
function useSubjects(kind: Comparison['kind']) {
  const analyses = useRecords('formAnalysis');
  const photos = useRecords('progressPhoto');
  return new Map(
    kind === 'video'
      ? analyses.map(({ id, liftType, date }) => [id, { name: LIFT_LABELS[liftType], date }])
      : photos.map(({ id, pose, takenAt }) => [id, { name: capitalize(pose), date: takenAt }]),
  );
}

/** The comparisons of one kind, apart from the one that is open. */
export function SavedComparisons({ kind, open }: { kind: Comparison['kind']; open?: Comparison }) {
  const [showsAll, setShowsAll] = useState(false);
  const subjects = useSubjects(kind);
  const saved = useRecords('comparison').flatMap((comparison) => {
    const [left, right] = [subjects.get(comparison.leftId), subjects.get(comparison.rightId)];
    return left && right && comparison !== open ? { ...comparison, left, right } : [];
  });
  if (saved.length === 0) return null;
  return (
    <Section
      title="Saved comparisons"
      action={
        saved.length > FEW &&
        !showsAll && (
          <Button compact kind="plain" label="Show all" onPress={() => setShowsAll(true)} />
        )
      }
    >
      <Rows>
        {saved.slice(0, showsAll ? undefined : FEW).map(({ id, left, right, leftId, rightId }) => (
          <Row
            key={id}
            icon="git-compare-outline"
            title={
              left.name === right.name ? left.name : `${left.name} and ${right.name.toLowerCase()}`
            }
            detail={`${formatDay(left.date)} → ${formatDay(right.date)}`}
            onPress={() => router.setParams({ left: leftId, right: rightId })}
          />
        ))}
      </Rows>
    </Section>
  );
}
