import type { FormAnalysis } from '@midfoot/shared';
import { EmptyState, Row, Rows, Scroll } from '@/components';
import { useRecords } from '@/sync';

/** Only what this analysis can answer. */
function questionsAbout(analysis: FormAnalysis, all: readonly FormAnalysis[]): string[] {
  const { score, liftType, createdAt, measurement } = analysis;
  const { checks = [], reps = [] } = measurement ?? {};
  const checkedBefore =
    liftType !== 'other' &&
    all.some(
      (one) => one.liftType === liftType && one.status === 'done' && one.createdAt < createdAt,
    );
  return [
    `Why ${score}?`,
    checks.some(({ pointsLost }) => pointsLost) ? 'What should I fix first?' : 'Can I add weight?',
    new Set(reps.map((rep) => rep.score)).size > 1 && 'Which rep was my weakest?',
    checkedBefore && 'What changed since last time?',
    'What could the camera not see?',
  ]
    .filter((question) => question !== false)
    .slice(0, 4);
}

interface FirstQuestionsProps {
  analysis: FormAnalysis;
  /** Left out once the lifter is typing their own. */
  onPick?: (question: string) => void;
}

export function FirstQuestions({ analysis, onPick }: FirstQuestionsProps) {
  const questions = questionsAbout(analysis, useRecords('formAnalysis'));
  return (
    <Scroll>
      <EmptyState
        icon="chatbubbles-outline"
        title="Ask your AI coach"
        message="It knows what was measured in this set. For pain, see a doctor or physiotherapist."
      />
      {onPick && (
        <Rows>
          {questions.map((question) => (
            <Row key={question} title={question} onPress={() => onPick(question)} />
          ))}
        </Rows>
      )}
    </Scroll>
  );
}
