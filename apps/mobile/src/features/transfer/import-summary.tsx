import { countOf, formatDay, formatNumber, weight } from '@midfoot/shared';
import type { Logs } from '@midfoot/shared/csv';
import { Column, EmptyState, Hero, Stat, Stats, Text } from '@/components';
import { useUnits } from '@/sync';
import { ENTRY_NOUNS, entryCount, kindsIn } from './logs';

function daysCovered({ workouts, cardio, body }: Logs): string {
  const [first = '', ...later] = [
    ...new Set([...workouts, ...cardio, ...body].map(({ date }) => date)),
  ].sort();
  return [first, ...later.slice(-1)].map((day) => formatDay(day)).join(' – ');
}

function setFigures({ workouts }: Logs) {
  const sets = workouts.flatMap(({ exercises }) => exercises).flatMap((exercise) => exercise.sets);
  return {
    setCount: sets.length,
    heaviestKg: sets.reduce((most, set) => Math.max(most, set.weightKg), 0),
  };
}

interface ImportSummaryProps {
  inFile: Logs;
  additions: Logs;
  /** `false` while the unit of the weights is not settled. */
  showsWeight: boolean;
}

export function ImportSummary({ inFile, additions, showsWeight }: ImportSummaryProps) {
  const units = useUnits();
  const { setCount, heaviestKg } = setFigures(additions);
  const alreadyLogged = entryCount(inFile) - entryCount(additions);
  const [kind] = kindsIn(additions);
  if (!kind) {
    return alreadyLogged ? (
      <EmptyState
        icon="checkmark-done"
        title="Nothing new"
        message="Everything in this file is already in your log."
      />
    ) : (
      <EmptyState
        icon="document-outline"
        title="Nothing to import"
        message="No row of this file holds a workout, cardio or a measurement."
      />
    );
  }

  const count = additions[kind].length;
  return (
    <Column gap="lg">
      <Hero
        label="To import"
        value={formatNumber(count)}
        unit={ENTRY_NOUNS[kind][count === 1 ? 0 : 1]}
      >
        <Text tone="soft">{daysCovered(additions)}</Text>
      </Hero>
      {kind === 'workouts' && (
        <Stats>
          <Stat label="Sets" value={formatNumber(setCount)} />
          <Stat label="Heaviest" value={showsWeight ? weight.format(heaviestKg, units) : '–'} />
          <Stat label="Cardio" value={formatNumber(additions.cardio.length)} />
        </Stats>
      )}
      {alreadyLogged > 0 && (
        <Text kind="small" tone="faint">
          Already in your log, and not added again: {countOf(alreadyLogged, 'entry', 'entries')}.
        </Text>
      )}
    </Column>
  );
}
