import {
  assignWeekday,
  countOf,
  datedWithin,
  mondayOf,
  shiftDay,
  WEEKDAY_NAMES,
  type Assignment,
  type Scheduled,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  Banner,
  Button,
  CheckRow,
  Column,
  Row,
  Rows,
  Scroll,
  Sheet,
  Tag,
  Text,
} from '@/components';
import { startWorkout } from '@/features/workout/open-workout';
import { useToday } from '@/platform/today';
import { saveRecord, useRecords } from '@/sync';
import { useScheduledWeek } from './plan-actions';
import { PlanDayChoices } from './plan-day-choices';

interface WeekdaySheetProps {
  weekday: number;
  name: string;
  scheduled: Scheduled | undefined;
  onClose: () => void;
}

function WeekdaySheet({ weekday, name, scheduled, onClose }: WeekdaySheetProps) {
  function assign(assignment: Assignment) {
    saveRecord('scheduleDay', assignWeekday(weekday, assignment));
    onClose();
  }

  const planDay = scheduled?.day;
  function start() {
    onClose();
    return startWorkout({ planDay });
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={planDay && <Button icon="play" label="Train this day now" onPress={start} />}
    >
      <Rows>
        <CheckRow
          role="radio"
          title="Rest"
          checked={!!scheduled?.rest}
          onChange={() => assign('rest')}
        />
        <CheckRow
          role="radio"
          title="Not planned"
          checked={!scheduled}
          onChange={() => assign('free')}
        />
      </Rows>
      <PlanDayChoices
        chosen={scheduled?.day}
        onChoose={(plan, day) => assign({ planId: plan.id, planDayLabel: day.label })}
      />
    </Sheet>
  );
}

function DayLabel({ name, isToday }: { name: string; isToday: boolean }) {
  return (
    <Column gap="none" style={{ minWidth: 36 }}>
      <Text kind="caps" tone={isToday ? 'accent' : 'faint'}>
        {name.slice(0, 3)}
      </Text>
      {isToday && (
        <Text kind="tiny" tone="accent">
          Today
        </Text>
      )}
    </Column>
  );
}

export function ScheduleView() {
  const week = useScheduledWeek();
  const hasPlan = useRecords('plan').length > 0;
  const today = useToday();
  const monday = mondayOf(today);
  const thisWeeks = datedWithin(useRecords('workout'), monday, today);
  const trainedOn = new Set(thisWeeks.map(({ date }) => date));
  const [editing, setEditing] = useState<number>();
  const days = WEEKDAY_NAMES.map((name, at) => ({
    name,
    weekday: at + 1,
    date: shiftDay(monday, at),
    scheduled: week[at],
  }));
  const edited = days.find(({ weekday }) => weekday === editing);
  return (
    <Scroll>
      {!hasPlan && (
        <Banner
          tone="accent"
          icon="clipboard-outline"
          title="Start with a plan"
          message="Its days then go on your week."
          action={{ label: 'Plans', onPress: () => router.setParams({ view: 'plans' }) }}
        />
      )}
      <Rows>
        {days.map(({ name, weekday, date, scheduled }) => (
          <Row
            key={weekday}
            leading={<DayLabel name={name} isToday={date === today} />}
            title={scheduled?.day?.label ?? (scheduled ? 'Rest' : 'Not planned')}
            detail={scheduled?.day && countOf(scheduled.day.exercises.length, 'exercise')}
            value={scheduled?.day && trainedOn.has(date) && <Tag tone="good" label="Done" />}
            onPress={() => setEditing(weekday)}
          />
        ))}
      </Rows>
      {edited && <WeekdaySheet {...edited} onClose={() => setEditing(undefined)} />}
    </Scroll>
  );
}
