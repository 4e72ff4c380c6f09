import {
  BADGE_CODES,
  badgeStandings,
  currentStreak,
  datedWithin,
  formatDay,
  formatNumber,
  shiftDay,
  totalPoints,
} from '@midfoot/shared';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  Hero,
  List,
  Row,
  Rows,
  Screen,
  Section,
  Sheet,
  Stat,
  Stats,
  Tag,
  Text,
} from '@/components';
import { useToday } from '@/platform/today';
import { useRecords } from '@/sync';
import { BadgeMedal } from './badge-medal';
import { PointRules, PointsDay, pointsByDay } from './points-history';
import { useBadges, usePointEvents } from './use-rewards';

function Badges() {
  const facts = { pointEvents: usePointEvents(), analyses: useRecords('formAnalysis') };
  const standings = badgeStandings(facts, useBadges(), useToday());
  return (
    <Section title="Badges">
      <Rows>
        {standings.map((badge) => (
          <Row
            key={badge.code}
            leading={<BadgeMedal {...badge} />}
            title={badge.title}
            detail={badge.earnedOn ? `Earned ${formatDay(badge.earnedOn)}` : badge.howToEarn}
            value={
              !badge.earnedOn && (
                <Column gap="xs" align="flex-end">
                  <Tag icon="lock-closed" label="Locked" />
                  <Text kind="small" tone="faint">
                    {badge.reached} of {badge.target}
                  </Text>
                </Column>
              )
            }
          />
        ))}
      </Rows>
    </Section>
  );
}

export function RewardsScreen() {
  const today = useToday();
  const events = usePointEvents();
  const badges = useBadges();
  const [explaining, setExplaining] = useState(false);
  const streak = currentStreak(events, today);
  const recentPoints = totalPoints(datedWithin(events, shiftDay(today, -6), today));

  return (
    <Screen title="Rewards" scroll={false}>
      <List
        items={pointsByDay(events)}
        keyOf={(day) => day.date}
        renderItem={(day) => <PointsDay {...day} />}
        gap="sm"
        header={
          <>
            <Hero label="Points" value={formatNumber(totalPoints(events))} />
            <Stats>
              <Stat label="Last 7 days" value={formatNumber(recentPoints)} unit="points" />
              <Stat label="Streak" value={streak} unit={streak === 1 ? 'day' : 'days'} />
              <Stat label="Badges" value={badges.length} unit={`of ${BADGE_CODES.length}`} />
            </Stats>
            <Badges />
            <Section
              title="Points history"
              action={
                events[0] && (
                  <Button
                    compact
                    kind="plain"
                    label="How to earn"
                    onPress={() => setExplaining(true)}
                  />
                )
              }
            />
          </>
        }
        empty={
          <Card>
            <Text tone="soft">No points yet. Each of these earns some:</Text>
            <PointRules />
          </Card>
        }
      />
      {explaining && (
        <Sheet title="How to earn points" onClose={() => setExplaining(false)}>
          <PointRules />
        </Sheet>
      )}
    </Screen>
  );
}
