import type { ProgressPhoto } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import { Screen, Scroll, Text } from '@/components';
import { askCoach } from '@/features/coach';
import { receiveRecord } from '@/sync';
import { AskButton } from './ask-button';
import { CoachWords } from './coach-words';
import type { Pair } from './pair';
import { PhotoPair } from './photo-pair';
import { useReveal } from './use-reveal';
import { WithPhotoPair } from './with-photo-pair';

const TITLE = 'AI feedback';

function PairFeedback({ pair }: { pair: Pair<ProgressPhoto> }) {
  const ask = useMutation({
    mutationFn: () =>
      askCoach<ProgressPhoto>('/photo-feedback', { leftId: pair.left.id, rightId: pair.right.id }),
    onSuccess: (photo) => receiveRecord('progressPhoto', photo),
  });
  const [page, reveal] = useReveal(!ask.isIdle);
  return (
    <Screen
      title={TITLE}
      scroll={false}
      footer={!ask.isSuccess && <AskButton label="Get AI feedback" ask={ask} />}
    >
      <Scroll ref={page}>
        <PhotoPair pair={pair} />
        <CoachWords
          title={
            ask.isPending || ask.isSuccess ? 'Coach’s feedback' : 'Last feedback on the later photo'
          }
          text={pair.right.aiFeedback}
          thinking={ask.isPending}
          onLayout={reveal}
        />
        <Text kind="small" tone="faint">
          The coach talks about training, and never guesses body fat or gives medical advice. Its
          feedback is kept with the later photo.
        </Text>
      </Scroll>
    </Screen>
  );
}

export function PhotoFeedbackScreen() {
  return (
    <WithPhotoPair title={TITLE}>
      {(pair) => <PairFeedback key={pair.left.id + pair.right.id} pair={pair} />}
    </WithPhotoPair>
  );
}
