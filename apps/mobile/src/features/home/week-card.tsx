import { countOf, formatDay, mondayOf, shiftDay } from '@midfoot/shared';
import { router } from 'expo-router';
import { Card, Column, Icon, Inline, Text } from '@/components';
import { useCalendarDays } from '@/features/calendar/calendar-days';
import { DayFace } from '@/features/calendar/day-face';
import { useToday } from '@/platform/today';

export function WeekCard() {
  const monday = mondayOf(useToday());
  const days = useCalendarDays(monday, shiftDay(monday, 6));
  const active = days.filter((day) => day.sets || day.cardio.length).length;
  const summary = active ? `${countOf(active, 'active day')} this week` : 'See your week';
  return (
    <Card onPress={() => router.navigate('/calendar')}>
      <Inline gap="xs">
        <Inline grow wrap gap="xs" justify="space-between">
          <Text kind="caps" tone="faint">
            Calendar
          </Text>
          <Text kind="small" tone="soft">
            {summary}
          </Text>
        </Inline>
        <Icon name="chevron-forward" size={16} tone="faint" />
      </Inline>
      <Inline aria-hidden gap="xs">
        {days.map((day) => (
          <Column key={day.date} grow gap="xs">
            <Text kind="tiny" tone={day.isToday ? 'accent' : 'faint'} centered>
              {formatDay(day.date, 'EEEEE')}
            </Text>
            <DayFace {...day} />
          </Column>
        ))}
      </Inline>
    </Card>
  );
}
