import { isUnreachable } from '@/api';
import { Banner, type Action } from '@/components';

/** Why a request failed, if it did. */
export function RequestProblem({ error, action }: { error: Error | null; action?: Action }) {
  if (!error) return null;
  return isUnreachable(error) ? (
    <Banner
      tone="caution"
      icon="cloud-offline"
      title={error.message}
      message="Midfoot could not reach its server. Nothing you entered is lost."
      action={action}
    />
  ) : (
    <Banner title={error.message} action={action} />
  );
}
