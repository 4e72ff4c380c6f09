import { LIFT_LABELS, LIFT_TYPES, type FormAnalysis } from '@midfoot/shared';
import { Banner, Button, choose, Column, liftOption, Row, Rows } from '@/components';
import { RequestProblem } from '@/features/shell/request-problem';
import { useRerun } from './use-rerun';

/** Shows when the movement is plainly another lift than the one chosen. */
export function LooksLike({ analysis: { id, status, measurement } }: { analysis: FormAnalysis }) {
  const rerun = useRerun(id);
  const lift = measurement?.looksLike;
  if (!lift) return null;
  const name = LIFT_LABELS[lift].toLowerCase();
  return (
    <Column gap="sm">
      <Banner
        tone="caution"
        icon="help-circle"
        title={`This looks like ${lift === 'other' ? 'another lift' : `the ${name}`}`}
        message="Midfoot can score the same clip again, with no new upload."
      />
      <RequestProblem error={rerun.error} />
      <Button
        kind={status === 'failed' ? 'primary' : 'secondary'}
        icon="refresh"
        label={`Re-run as ${name}`}
        busy={rerun.isPending}
        onPress={() => rerun.mutate(lift)}
      />
    </Column>
  );
}

export function ChangeLift({ analysis: { id, liftType } }: { analysis: FormAnalysis }) {
  const rerun = useRerun(id);

  async function ask() {
    const others = LIFT_TYPES.filter((lift) => lift !== liftType);
    const lift = await choose({
      title: 'Which lift is this?',
      message: 'The new result takes the place of this one.',
      choices: others.map(liftOption),
    });
    if (lift) rerun.mutate(lift);
  }

  return (
    <Column gap="sm">
      <RequestProblem error={rerun.error} />
      <Rows>
        <Row
          icon="swap-horizontal"
          title="Re-run as another lift"
          detail={rerun.isPending ? 'Sending…' : 'Same clip, no new upload'}
          onPress={ask}
        />
      </Rows>
    </Column>
  );
}
