import { countOf } from '@midfoot/shared';
import { queryClient } from '@/api';
import { clearToasts, dismissQuestions, toast } from '@/components';
import { accountData, eraseAccountData, hasDrafts, useAccountData } from '@/sync';

/** What only this device has, in words. */
export function unsentWork(): string[] {
  const changes = accountData().replica.outstanding().length;
  return [
    ...(changes ? [countOf(changes, 'unsent change')] : []),
    ...(hasDrafts() ? ['an unfinished workout or draft'] : []),
  ];
}

/** However a session ends, its account leaves the device, unless that would lose unsent work. */
export function closeAccount(): void {
  const { data } = useAccountData.getState();
  if (!data) return;
  if (unsentWork().length === 0) {
    eraseAccountData(data).catch(() => toast('Your data could not be cleared from this device.'));
  }
  useAccountData.setState({ data: undefined });
  queryClient.clear();
  clearToasts();
  dismissQuestions();
}
