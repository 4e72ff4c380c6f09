import { REPORT_DAYS, reportChoicesSchema, shiftDay, withStartingWeight } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, CheckRow, Chips, Column, DayField, Inline, Rows } from '@/components';
import { useToday } from '@/platform/today';
import { getProfile, getRecords } from '@/sync';
import { generateReport } from './generate-report';

const ALL_TIME = Infinity;
const PRESETS = [
  { value: 30, label: 'Last 30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'Year' },
  { value: ALL_TIME, label: 'All' },
];

const DATED_TYPES = ['workout', 'cardioEntry', 'bodyEntry', 'formAnalysis', 'pointEvent'] as const;

function firstLoggedDay(today: string): string {
  const days = [
    ...DATED_TYPES.flatMap((type) => getRecords(type).map(({ date }) => date)),
    ...getRecords('progressPhoto').map(({ takenAt }) => takenAt),
    ...withStartingWeight([], getProfile()).map(({ date }) => date),
  ];
  return days.reduce(
    (first, day) => (day < first && day >= REPORT_DAYS.earliest ? day : first),
    today,
  );
}

interface Range {
  fromDate: string;
  toDate: string;
  /** Missing once a date has been set by hand. */
  preset?: number;
}

const presetRange = (preset: number, today: string): Range => ({
  preset,
  fromDate: preset === ALL_TIME ? firstLoggedDay(today) : shiftDay(today, 1 - preset),
  toDate: today,
});

export function ReportForm() {
  const today = useToday();
  const [{ preset, ...days }, setRange] = useState(() => presetRange(30, today));
  const [withPhotos, setWithPhotos] = useState(false);
  const generating = useMutation({ mutationFn: generateReport });
  const { data: choices, error } = reportChoicesSchema.safeParse({ ...days, withPhotos });

  return (
    <Column gap="lg">
      <Chips
        label="Range"
        options={PRESETS}
        value={preset}
        onChange={(picked) => setRange(presetRange(picked, today))}
      />
      <Inline wrap gap="md" align="flex-start">
        <Column style={styles.day}>
          <DayField
            label="From"
            value={days.fromDate}
            latest={today}
            problem={error?.issues[0]?.message}
            onChange={(fromDate) => setRange({ ...days, fromDate })}
          />
        </Column>
        <Column style={styles.day}>
          <DayField
            label="To"
            value={days.toDate}
            latest={today}
            onChange={(toDate) => setRange({ ...days, toDate })}
          />
        </Column>
      </Inline>
      <Rows>
        <CheckRow
          title="Include progress photos"
          detail="Whoever gets the PDF sees them."
          checked={withPhotos}
          onChange={setWithPhotos}
        />
      </Rows>
      {generating.error && (
        <Banner title="The report could not be made" message={generating.error.message} />
      )}
      <Button
        label="Generate"
        icon="book-outline"
        disabled={!choices}
        busy={generating.isPending}
        onPress={() =>
          choices && generating.mutate(choices, { onSuccess: (id) => router.push(`/report/${id}`) })
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({ day: { flexGrow: 1, flexBasis: 160 } });
