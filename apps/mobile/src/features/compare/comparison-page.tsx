import type { Comparison, NewComparison } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button, confirm, Screen, Scroll } from '@/components';
import { askCoach } from '@/features/coach';
import { newId } from '@/platform/ids';
import { deleteRecord, receiveRecord, useRecords } from '@/sync';
import { AskButton } from './ask-button';
import { CoachWords } from './coach-words';
import { SavedComparisons } from './saved-comparisons';
import { useReveal } from './use-reveal';

interface ComparisonPageProps extends Omit<NewComparison, 'id'> {
  /** The pair itself. */
  children: ReactNode;
  /** What Midfoot worked out about it. */
  changes?: ReactNode;
}

/** The frame of Compare for one pair: it asks the coach, and keeps and deletes the answer. */
export function ComparisonPage({ children, changes, ...pair }: ComparisonPageProps) {
  const ids = [pair.leftId, pair.rightId];
  const saved = useRecords('comparison').find(
    ({ leftId, rightId }) => ids.includes(leftId) && ids.includes(rightId),
  );
  // One id for every try, so that an answer lost on the way is not paid for twice.
  const [id, setId] = useState(newId);
  const analyze = useMutation({
    mutationFn: () => askCoach<Comparison>('/comparisons', { ...pair, id }),
    onSuccess: (comparison) => receiveRecord('comparison', comparison),
  });
  const [page, reveal] = useReveal(!analyze.isIdle);

  async function remove(comparison: Comparison) {
    const message = `The coach’s words go. Both ${pair.kind}s stay.`;
    if (
      !(await confirm({
        title: 'Delete this comparison?',
        message,
        action: 'Delete',
        destructive: true,
      }))
    )
      return;
    deleteRecord('comparison', comparison.id);
    setId(newId());
  }

  return (
    <Screen
      title="Compare"
      scroll={false}
      footer={!saved && <AskButton label="Analyze comparison" ask={analyze} />}
    >
      <Scroll ref={page}>
        {children}
        <CoachWords
          title="Coach’s comparison"
          text={saved?.feedback}
          thinking={analyze.isPending}
          onLayout={reveal}
          action={
            saved && (
              <Button
                compact
                kind="secondary"
                label="Delete"
                aria-label="Delete comparison"
                onPress={() => remove(saved)}
              />
            )
          }
        />
        {changes}
        <SavedComparisons kind={pair.kind} open={saved} />
      </Scroll>
    </Screen>
  );
}
