import {
  describeDay,
  POINT_RULES,
  totalPoints,
  type PointEvent,
  type PointSource,
} from '@midfoot/shared';
import { Card, Column, Icon, Inline, Text, type IconName } from '@/components';
import { useToday } from '@/platform/today';

const SOURCE_ICONS: Record<PointSource, IconName> = {
  personalRecord: 'trophy',
  goal: 'flag-outline',
  formCheck: 'videocam-outline',
  workout: 'barbell-outline',
  cardio: 'pulse-outline',
  bodyEntry: 'scale-outline',
};

function PointLine({ source, reason, points }: Pick<PointEvent, 'source' | 'reason' | 'points'>) {
  return (
    <Inline accessible gap="md">
      <Icon
        name={SOURCE_ICONS[source]}
        size={18}
        tone={source === 'personalRecord' ? 'gold' : 'faint'}
      />
      <Column grow>
        <Text>{reason}</Text>
      </Column>
      <Text tone="soft" tabular>
        +{points}
      </Text>
    </Inline>
  );
}

export function PointRules() {
  return (
    <>
      {(Object.keys(POINT_RULES) as PointSource[]).map((source) => (
        <PointLine key={source} source={source} {...POINT_RULES[source]} />
      ))}
      <Text kind="small" tone="faint">
        Body entries count once a day. Deleting a log takes its points back, and imported history
        earns none.
      </Text>
    </>
  );
}

interface DayOfPoints {
  date: string;
  events: PointEvent[];
}

/** Newest first, from events that run from the earliest. */
export function pointsByDay(events: readonly PointEvent[]): DayOfPoints[] {
  const days: DayOfPoints[] = [];
  for (const event of [...events].reverse()) {
    const day = days.at(-1);
    if (day?.date === event.date) day.events.push(event);
    else days.push({ date: event.date, events: [event] });
  }
  return days;
}

export function PointsDay({ date, events }: DayOfPoints) {
  const today = useToday();
  return (
    <Card>
      <Inline justify="space-between">
        <Text kind="strong">{describeDay(date, today)}</Text>
        <Text kind="strong" tabular>
          +{totalPoints(events)}
        </Text>
      </Inline>
      {events.map((event) => (
        <PointLine key={event.id} {...event} />
      ))}
    </Card>
  );
}
