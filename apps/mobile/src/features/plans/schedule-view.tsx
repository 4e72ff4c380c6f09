import {
  assignWeekday,
  WEEKDAY_NAMES,
  weekdayOf,
  type Assignment,
  type Scheduled,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Banner, CheckRow, Row, Rows, Scroll, Sheet, Tag, Text } from '@/components';
import { useToday } from '@/platform/today';
import { saveRecord, useRecords } from '@/sync';
import { useScheduledWeek } from './plan-actions';
import { PlanDayChoices } from './plan-day-choices';
import { describePlanDay } from './plan-days';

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
  return (
    <Sheet title={name} onClose={onClose}>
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

export function ScheduleView() {
  const week = useScheduledWeek();
  const hasPlan = useRecords('plan').length > 0;
  const thisWeekday = weekdayOf(useToday());
  const [editing, setEditing] = useState<number>();
  const days = WEEKDAY_NAMES.map((name, at) => ({ name, weekday: at + 1, scheduled: week[at] }));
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
        {days.map(({ name, weekday, scheduled }) => (
          <Row
            key={weekday}
            leading={
              <Text
                kind="caps"
                tone={weekday === thisWeekday ? 'accent' : 'faint'}
                style={{ minWidth: 36 }}
              >
                {name.slice(0, 3)}
              </Text>
            }
            title={scheduled?.day?.label ?? (scheduled ? 'Rest' : 'Not planned')}
            detail={scheduled?.day && describePlanDay(scheduled.day)}
            value={weekday === thisWeekday && <Tag tone="accent" label="Today" />}
            onPress={() => setEditing(weekday)}
          />
        ))}
      </Rows>
      {edited && <WeekdaySheet {...edited} onClose={() => setEditing(undefined)} />}
    </Scroll>
  );
}
