import type { UseMutationResult } from '@tanstack/react-query';
import { Button, OfflineBanner } from '@/components';
import { confirmAiUse } from '@/features/coach';
import { RequestProblem } from '@/features/shell/request-problem';
import { useOnline } from '@/platform/network';

/** Asks the coach about a pair, or says why it cannot. */
export function AskButton({
  label,
  ask,
}: {
  label: string;
  ask: UseMutationResult<unknown, Error, void>;
}) {
  const online = useOnline();
  return (
    <>
      <OfflineBanner message="The coach can look at this pair when you are back online." />
      {online && <RequestProblem error={ask.error} />}
      <Button
        icon="sparkles"
        label={label}
        busy={ask.isPending}
        disabled={!online}
        onPress={async () => (await confirmAiUse()) && ask.mutate()}
      />
    </>
  );
}
