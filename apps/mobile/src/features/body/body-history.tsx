import {
  bodyQuantity,
  bodySeries,
  bodyValue,
  capitalize,
  countOf,
  describeDay,
  STARTING_WEIGHT_ID,
  type BodyEntry,
  type BodyMetric,
} from '@midfoot/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, List, Row, Rows, Scroll, Section } from '@/components';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';
import { useBodyEntries } from './body-entries';
import { BodyTrend } from './body-trend';

const ADD = { label: 'Add entry', onPress: () => router.push('/body/new') };

function EntryRow({ entry, metric }: { entry: BodyEntry; metric: BodyMetric }) {
  const units = useUnits();
  const today = useToday();
  const value = bodyValue(entry, metric);
  const taped = metric === 'weight' ? entry.measurements.length : 0;
  const note = entry.id === STARTING_WEIGHT_ID ? 'Starting weight' : undefined;
  return (
    <Rows>
      <Row
        title={describeDay(entry.date, today)}
        detail={taped ? countOf(taped, 'measurement') : note}
        value={value && bodyQuantity(metric).format(value, units)}
        onPress={() => router.push(`/body/${entry.id}`)}
      />
    </Rows>
  );
}

/** One metric's trend, then `children`, then its entries. Under weight, every entry is listed. */
export function BodyHistory({ metric, children }: { metric: BodyMetric; children?: ReactNode }) {
  const all = useBodyEntries();
  const entries = metric === 'weight' ? all : all.filter((entry) => bodyValue(entry, metric));
  const series = bodySeries(entries, metric);

  if (!entries.length) {
    return (
      <Scroll>
        <EmptyState
          icon="scale-outline"
          title="Track your body"
          message="Log your weight or a tape measurement, and the trend will show here."
          action={ADD}
        />
      </Scroll>
    );
  }
  return (
    <List
      items={entries}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => <EntryRow entry={entry} metric={metric} />}
      gap="sm"
      header={
        <>
          <BodyTrend
            label={metric === 'weight' ? 'Body weight' : capitalize(metric)}
            series={series}
            quantity={bodyQuantity(metric)}
            action={<Button compact icon="add" {...ADD} />}
          />
          {children}
          <Section title="Entries" />
        </>
      }
    />
  );
}
