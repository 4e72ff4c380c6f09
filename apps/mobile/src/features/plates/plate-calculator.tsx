import {
  formatNumber,
  HEAVIEST_TARGET,
  loadBar,
  parseNumber,
  type BarLoad,
  type Typed,
  type Units,
} from '@midfoot/shared';
import { useState } from 'react';
import { Banner, Button, Column, Inline, Text, TextField } from '@/components';
import { AvailablePlates } from './available-plates';
import { LoadedBar } from './loaded-bar';
import { usePlateKit } from './plate-kit';

const HEAVIEST_BAR = 200;

function parseWeight(text: string, most: number, units: Units): Typed {
  const typed = parseNumber(text);
  return (typed.value ?? 0) > most ? { problem: `At most ${most} ${units}.` } : typed;
}

/** "25 + 15". A long run of one size is counted: "4 × 25 + 10". */
function describePlates(perSide: readonly number[]): string {
  const runs = [...new Set(perSide)].map((size) => perSide.filter((plate) => plate === size));
  return runs
    .map((run) => (run.length > 3 ? `${run.length} × ${run[0]}` : run.join(' + ')))
    .join(' + ');
}

function PerSide({ load, units }: { load: BarLoad | null | undefined; units: Units }) {
  const plates = describePlates(load?.perSide ?? []);
  const withoutPlates = load === null ? 'Below bar weight' : load ? 'Empty bar' : 'Enter a target';
  return (
    <Column gap="xs" accessible role="status" aria-live="polite">
      <Text kind="caps" tone="faint">
        Per side
      </Text>
      <Text
        kind={plates.length > 14 ? 'title' : 'display'}
        tone={load === null ? 'caution' : load ? 'ink' : 'faint'}
      >
        {plates || withoutPlates}
        {plates ? <Text kind="heading" tone="faint">{` ${units}`}</Text> : null}
      </Text>
    </Column>
  );
}

interface PlateCalculatorProps {
  initialTarget?: string;
  /** Offers to hand back the loaded weight, in the lifter's unit. */
  onUse?: (total: number) => void;
}

export function PlateCalculator({ initialTarget = '', onUse }: PlateCalculatorProps) {
  const { units, kit, changeKit } = usePlateKit();
  const [targetText, setTargetText] = useState(initialTarget);
  const [barText, setBarText] = useState<string>();
  const target = parseWeight(targetText, HEAVIEST_TARGET[units], units);
  const barProblem = parseWeight(barText ?? '', HEAVIEST_BAR, units).problem;
  const load = target.value === undefined || barProblem ? undefined : loadBar(target.value, kit);
  const inUnits = (value: number) => `${formatNumber(value, 3)} ${units}`;

  function typeBar(text: string) {
    const bar = parseWeight(text, HEAVIEST_BAR, units).value;
    setBarText(text);
    if (bar !== undefined) changeKit({ bar });
  }

  return (
    <>
      <Inline gap="md" align="flex-start">
        <TextField
          grow
          label="Target weight"
          suffix={units}
          inputMode="decimal"
          selectTextOnFocus
          value={targetText}
          problem={target.problem}
          onChangeText={setTargetText}
        />
        <TextField
          grow
          label="Bar weight"
          suffix={units}
          inputMode="decimal"
          selectTextOnFocus
          placeholder={String(kit.bar)}
          value={barText ?? String(kit.bar)}
          problem={barProblem}
          onChangeText={typeBar}
          onBlur={() => setBarText(barProblem && barText)}
        />
      </Inline>
      <Column>
        <PerSide load={load} units={units} />
        <LoadedBar perSide={load?.perSide ?? []} units={units} />
        {load && load.difference !== 0 && (
          <Banner
            tone="caution"
            title={`Closest achievable: ${inUnits(load.total)}`}
            message={`${inUnits(Math.abs(load.difference))} ${load.difference > 0 ? 'over' : 'under'} your target.`}
          />
        )}
        {load && onUse && (
          <Button label={`Use ${inUnits(load.total)}`} onPress={() => onUse(load.total)} />
        )}
      </Column>
      <AvailablePlates />
    </>
  );
}
