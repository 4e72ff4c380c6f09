import { findChallenge, formatDay, formatNumber, type Challenge } from '@midfoot/shared';
import { useLocalSearchParams } from 'expo-router';
import {
  Button,
  confirm,
  EmptyState,
  Hero,
  List,
  Loading,
  Screen,
  Section,
  Stat,
  Stats,
  Text,
} from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useToday } from '@/platform/today';
import { useProfile } from '@/sync';
import { useLeaderboard, useMembership, useOwnValue } from './challenge-data';
import { describeValue, METRICS, timeLeft, unitOf } from './challenge-words';
import { LeaderboardRow } from './leaderboard-row';
import { StaleNotice } from './stale-notice';

const confirmLeaving = () =>
  confirm({
    title: 'Leave this challenge?',
    message: 'Your name comes off the leaderboard. Your logs stay, and count again if you rejoin.',
    action: 'Leave',
    destructive: true,
  });

function ChallengeBoard({ challenge }: { challenge: Challenge }) {
  const today = useToday();
  const myName = useProfile()?.displayName;
  const value = useOwnValue(challenge);
  const query = useLeaderboard(challenge);
  const { mutate, isPending } = useMembership(challenge);
  const { entries = [], myRank, members } = query.data ?? {};

  const rows = entries.map((entry, place) => ({
    ...entry,
    place,
    rank: entries.findIndex((other) => other.value === entry.value) + 1,
  }));
  const mine = rows.find(({ rank, displayName }) => rank === myRank && displayName === myName);

  return (
    <Screen
      title={challenge.title}
      scroll={false}
      footer={
        myRank ? (
          <Button
            kind="secondary"
            label="Leave challenge"
            busy={isPending}
            onPress={async () => (await confirmLeaving()) && mutate('leave')}
          />
        ) : (
          query.data &&
          today <= challenge.endDate && (
            <Button label="Join challenge" busy={isPending} onPress={() => mutate('join')} />
          )
        )
      }
    >
      <List
        items={rows}
        gap="xs"
        keyOf={({ place }) => String(place)}
        renderItem={(row) => (
          <LeaderboardRow
            {...row}
            total={describeValue(challenge, row.value)}
            isMine={row === mine}
          />
        )}
        header={
          <>
            <StaleNotice query={query} />
            <Hero label="Your total" value={formatNumber(value, 2)} unit={unitOf(challenge, value)}>
              <Text kind="small" tone="soft">
                {METRICS[challenge.metric].rule}
              </Text>
            </Hero>
            <Stats>
              <Stat label="Your rank" value={myRank ? formatNumber(myRank) : '–'} />
              <Stat label="Members" value={members === undefined ? '–' : formatNumber(members)} />
              <Stat
                label={`${formatDay(challenge.startDate, 'd MMM')} – ${formatDay(challenge.endDate, 'd MMM')}`}
                value={timeLeft(challenge, today)}
              />
            </Stats>
            <Section title="Leaderboard" />
          </>
        }
        empty={
          query.data ? (
            <EmptyState
              icon="podium-outline"
              title="Nobody has joined yet"
              message="Be the first. Others see only your display name and your total."
            />
          ) : query.isPending ? (
            <Loading label="Getting the leaderboard" />
          ) : undefined
        }
      />
    </Screen>
  );
}

export function ChallengeScreen() {
  const challenge = findChallenge(useLocalSearchParams<{ id: string }>().id);
  return challenge ? <ChallengeBoard challenge={challenge} /> : <NotFoundScreen what="challenge" />;
}
