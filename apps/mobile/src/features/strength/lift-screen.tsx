import {
  countOf,
  describeDay,
  gainSince,
  liftKey,
  oneRepMax,
  weight,
  type LiftHistory,
  type LiftSession,
} from '@midfoot/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Chip,
  Column,
  Hero,
  Inline,
  List,
  NO_FIGURE,
  Row,
  Rows,
  Screen,
  Section,
  Stat,
  Stats,
  Tag,
  Text,
} from '@/components';
import { TimeChart, useRange } from '@/components/charts';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';
import { useLiftHistories } from './lift-histories';
import { loadAndReps } from './lift-row';

function LiftTrend({ lift }: { lift: LiftHistory }) {
  const { name, sessions, best, heaviestSingle } = lift;
  const units = useUnits();
  const today = useToday();
  const range = useRange(sessions);
  const series = sessions.map((session) => ({ ...session, value: session.est1RM }));

  return (
    <Column gap="lg">
      <Hero label="Best estimated 1RM" tone="gold" {...oneRepMax.figure(best.est1RM, units)}>
        <Text kind="small" tone="soft">
          From {loadAndReps(best, units)} · {describeDay(best.date, today)}
        </Text>
      </Hero>
      <TimeChart
        label={`Estimated 1RM for ${name}`}
        series={series}
        range={range}
        toAxis={(value) => weight.fromStored(value, units)}
        describe={(point) =>
          `${oneRepMax.format(point.value, units)} (${weight.shown(point.weightKg, units)} × ${point.reps})`
        }
      />
      <Stats>
        <Stat
          label="Heaviest single"
          {...(heaviestSingle ? weight.figure(heaviestSingle.weightKg, units) : NO_FIGURE)}
        />
        <Stat
          label="Gain in this range"
          {...oneRepMax.change(gainSince(lift, range.from), units)}
        />
      </Stats>
    </Column>
  );
}

function SessionRow({ session }: { session: LiftSession }) {
  const units = useUnits();
  const today = useToday();
  return (
    <Rows>
      <Row
        title={loadAndReps(session, units)}
        detail={describeDay(session.date, today)}
        onPress={() => router.push(`/workout/${session.workoutId}`)}
        value={
          <Inline>
            {session.isRecord && <Tag label="PR" tone="gold" icon="trophy" />}
            <Text tone="soft">{oneRepMax.format(session.est1RM, units)}</Text>
          </Inline>
        }
      />
    </Rows>
  );
}

export function LiftScreen() {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const lift = useLiftHistories().find(({ key }) => key === liftKey(name));
  const [recordsOnly, setRecordsOnly] = useState(false);
  if (!lift) return <NotFoundScreen what="lift" />;

  const sessions = lift.sessions.filter((session) => session.isRecord || !recordsOnly).reverse();
  return (
    <Screen title={lift.name} scroll={false}>
      <List
        items={sessions}
        keyOf={(session) => session.workoutId}
        renderItem={(session) => <SessionRow session={session} />}
        gap="sm"
        header={
          <>
            <LiftTrend lift={lift} />
            <Section
              title={`Best set of ${countOf(sessions.length, 'workout')}`}
              action={
                <Chip
                  role="checkbox"
                  label="PRs only"
                  selected={recordsOnly}
                  onPress={() => setRecordsOnly(!recordsOnly)}
                />
              }
            />
          </>
        }
      />
    </Screen>
  );
}
