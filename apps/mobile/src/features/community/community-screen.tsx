import {
  challengesOn,
  countOf,
  formatNumber,
  type Challenge,
  type ListedChallenge,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { Button, Row, Rows, Screen, Section, Tag, Text } from '@/components';
import { useToday } from '@/platform/today';
import { useChallenges, useMembership, useOwnValue } from './challenge-data';
import { describeValue, METRICS, timeLeft } from './challenge-words';
import { StaleNotice } from './stale-notice';

function ChallengeRow({
  challenge,
  standing,
}: {
  challenge: Challenge;
  standing?: ListedChallenge;
}) {
  const value = useOwnValue(challenge);
  const membership = useMembership(challenge);
  const members = standing?.members ? ` · ${countOf(standing.members, 'member')}` : '';
  return (
    <Row
      icon={METRICS[challenge.metric].icon}
      tone={standing?.joined ? 'accent' : undefined}
      title={challenge.title}
      detail={`You: ${describeValue(challenge, value)}${members}`}
      value={
        standing?.myRank ? (
          <Tag
            tone={standing.myRank === 1 && value > 0 ? 'gold' : undefined}
            label={`Rank ${formatNumber(standing.myRank)}`}
          />
        ) : undefined
      }
      control={
        standing?.joined === false && (
          <Button
            compact
            kind="secondary"
            label="Join"
            aria-label={`Join ${challenge.title}`}
            busy={membership.isPending}
            onPress={() => membership.mutate('join')}
          />
        )
      }
      onPress={() => router.navigate(`/challenge/${challenge.id}`)}
    />
  );
}

export function CommunityScreen() {
  const today = useToday();
  const query = useChallenges(today);
  const running = challengesOn(today);
  const onePerPeriod = running.filter(({ metric }) => metric === 'workouts');

  return (
    <Screen tab title="Community">
      <StaleNotice query={query} />
      {onePerPeriod.map((first) => (
        <Section key={first.period} title={`This ${first.period} · ${timeLeft(first, today)}`}>
          <Rows>
            {running
              .filter(({ period }) => period === first.period)
              .map((challenge) => (
                <ChallengeRow
                  key={challenge.id}
                  challenge={challenge}
                  standing={query.data?.challenges.find(({ id }) => id === challenge.id)}
                />
              ))}
          </Rows>
        </Section>
      ))}
      <Text kind="small" tone="faint">
        Joining shows other lifters your display name and your total, and nothing else. What you
        have already logged in a challenge’s dates counts.
      </Text>
    </Screen>
  );
}
