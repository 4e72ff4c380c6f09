import { router } from 'expo-router';
import { Column, IconButton, Inline, Row, Rows, Screen, TwoColumns } from '@/components';
import { GoalChecklist } from '@/features/goals/goal-checklist';
import { SyncIndicator } from '@/features/settings/sync-indicator';
import { FirstSteps } from './first-steps';
import { FormScoreTile, PointsTile } from './tiles';
import { TodaySummary } from './today-summary';
import { WeekCard } from './week-card';
import { WeeklyTraining } from './weekly-training';

export function HomeScreen() {
  return (
    <Screen
      tab
      title="Home"
      width="dashboard"
      actions={
        <>
          <SyncIndicator />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      <TwoColumns>
        <>
          <TodaySummary />
          <Column>
            <Inline gap="md" align="stretch">
              <PointsTile />
              <FormScoreTile />
            </Inline>
            <WeekCard />
          </Column>
        </>
        <>
          <FirstSteps />
          <WeeklyTraining />
          <GoalChecklist most={3} />
          <Rows>
            <Row
              icon="book-outline"
              title="Report"
              detail="Your training, as a book"
              onPress={() => router.navigate('/report')}
            />
          </Rows>
        </>
      </TwoColumns>
    </Screen>
  );
}
