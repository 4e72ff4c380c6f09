import {
  challengeValue,
  METRIC_RECORD_TYPES,
  type Challenge,
  type Leaderboard,
  type ListedChallenge,
} from '@midfoot/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api, messageOf, queryClient } from '@/api';
import { toast } from '@/components';
import { haptic } from '@/platform/haptics';
import { accountData, cachedValue, syncNow, useRecords } from '@/sync';

/** Asks each time its screen is shown. Meanwhile, and offline, it gives the last answer. */
function useLastKnown<Answer>(slot: string, path: string) {
  const kept = cachedValue<{ route?: string; answer: Answer }>(`challenges/${slot}`);
  const [route] = path.split('?');
  return useQuery({
    queryKey: ['challenges', path],
    enabled: useIsFocused(),
    initialData: () => (kept.get()?.route === route ? kept.get()?.answer : undefined),
    queryFn: async () => {
      // A run logged a moment ago has to be on the board.
      if (accountData().replica.outstanding().length) await syncNow();
      const answer = await api<Answer>('GET', path);
      kept.set({ route, answer });
      return answer;
    },
  });
}

export const useChallenges = (today: string) =>
  useLastKnown<{ challenges: ListedChallenge[] }>('list', `/challenges?today=${today}`);

// A challenge takes the slot of the one that it renews, so the device keeps six boards at most.
export const useLeaderboard = ({ id, metric, period }: Challenge) =>
  useLastKnown<Leaderboard>(`${metric}-${period}`, `/challenges/${id}/leaderboard`);

/** The lifter's own total, from the logs on this device. */
export function useOwnValue(challenge: Challenge): number {
  const type = METRIC_RECORD_TYPES[challenge.metric];
  const logs = useRecords(type);
  return challengeValue(challenge, { [type]: logs });
}

export const useMembership = ({ id }: Challenge) =>
  useMutation({
    mutationFn: (change: 'join' | 'leave') =>
      api(change === 'join' ? 'POST' : 'DELETE', `/challenges/${id}/join`),
    onSuccess: () => {
      haptic('success');
      return queryClient.invalidateQueries({ queryKey: ['challenges'] });
    },
    onError: (error) => toast(messageOf(error), { icon: 'alert-circle', tone: 'caution' }),
  });
