import {
  editSet,
  enterValue,
  readRow,
  rowName,
  tickSet,
  unlikelySet,
  type LoadKind,
  type SetField,
  type SetRow,
  type WorkoutSet,
} from '@midfoot/shared';
import { useRef, useState } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { confirmUnlikely, Text } from '@/components';
import { haptic } from '@/platform/haptics';
import { getUnits } from '@/sync';
import { space, themedStyles } from '@/theme';
import type { EditorControls } from './editor-controls';
import { PreviousCell, TextCell, TickCell } from './set-cells';
import { COLUMN, columnStyles } from './set-columns';
import { SetInput } from './set-input';

// The row comes spread out: each part keeps its identity, and so an unchanged line is not redrawn.
interface SetLineProps extends SetRow {
  exerciseKey: number;
  loadKind: LoadKind;
  isNext: boolean;
  isRecord: boolean;
  hasRpeColumn: boolean;
  controls: EditorControls;
}

export function SetLine(props: SetLineProps) {
  const { set, number, measure, previous, offeredKg, offeredCount } = props;
  const { exerciseKey, loadKind, isNext, isRecord, hasRpeColumn, controls } = props;
  const { edit, live, selectField, showSetOptions, onTick } = controls;
  const styles = useStyles();
  const weightInput = useRef<TextInput>(null);
  const countInput = useRef<TextInput>(null);
  const [stage, setStage] = useState<'typing' | 'refused'>();

  const at = { exerciseKey, setKey: set.key };
  const name = rowName({ set, number });
  const { numbers, problem, field } = readRow({ set, number, measure, offeredKg, offeredCount });
  // Half-typed text is no mistake, and nor is a blank until the set is ticked.
  const isMistyped = field !== undefined && typeof set[field] === 'string' && stage !== 'typing';
  const faulty = stage === 'refused' || isMistyped ? field : undefined;

  async function tick() {
    if (!numbers) {
      setStage('refused');
      (field === 'weightKg' ? weightInput : countInput).current?.focus();
      return;
    }
    Keyboard.dismiss();
    selectField(undefined);
    const doubt = unlikelySet(numbers, getUnits(), offeredKg);
    if (doubt && !(await confirmUnlikely(doubt))) {
      const isWeight = unlikelySet({ weightKg: numbers.weightKg }, getUnits(), offeredKg);
      (isWeight ? weightInput : countInput).current?.focus();
      return;
    }
    edit((draft) => tickSet(draft, at, numbers));
    haptic('tick');
    onTick?.(at);
  }

  const untick = () => edit((draft) => editSet(draft, at, { done: false, confirmed: false }));

  function enter(into: SetField, value: number | string | undefined) {
    setStage('typing');
    edit((draft) => enterValue(draft, at, into, value));
  }

  function copy(from: WorkoutSet) {
    // A stray tap must not overwrite what was lifted.
    if (set.done) return;
    enter('weightKg', from.weightKg);
    enter(measure, from[measure]);
  }

  const stopTyping = () => setStage((current) => (current === 'typing' ? undefined : current));

  return (
    <View>
      <View style={[columnStyles.row, set.done && styles.done]}>
        <TextCell
          label={`Options for ${name}`}
          text={set.warmup ? 'W' : number}
          caption={!hasRpeColumn && set.rpe !== undefined ? `@${set.rpe}` : undefined}
          tone={set.warmup ? 'caution' : 'soft'}
          onPress={() => showSetOptions(at)}
        />
        <PreviousCell previous={previous} loadKind={loadKind} isRecord={isRecord} onCopy={copy} />
        <SetInput
          ref={weightInput}
          label={`Weight of ${name}`}
          field="weightKg"
          width={COLUMN.weight}
          value={set.weightKg}
          offered={offeredKg}
          quiet={live && set.done}
          invalid={faulty === 'weightKg'}
          onChange={(value) => enter('weightKg', value)}
          onFocus={() => selectField({ ...at, field: 'weightKg' })}
          onBlur={stopTyping}
          submitBehavior="submit"
          onSubmitEditing={() => countInput.current?.focus()}
        />
        <SetInput
          ref={countInput}
          label={`${measure === 'reps' ? 'Reps' : 'Seconds'} of ${name}`}
          field={measure}
          width={COLUMN.count}
          value={set[measure]}
          offered={offeredCount}
          quiet={live && set.done}
          invalid={faulty === measure}
          onChange={(value) => enter(measure, value)}
          onFocus={() => selectField({ ...at, field: measure })}
          onBlur={stopTyping}
          onSubmitEditing={set.done ? undefined : tick}
        />
        {hasRpeColumn && (
          <TextCell
            label={`RPE of ${name}: ${set.rpe ?? 'none'}`}
            text={set.rpe ?? '–'}
            tone={set.rpe === undefined ? 'faint' : 'soft'}
            onPress={() => showSetOptions(at)}
          />
        )}
        <TickCell
          label={`Log ${name}`}
          done={set.done}
          isNext={isNext}
          onPress={set.done ? untick : tick}
        />
      </View>
      {faulty && (
        <Text role="alert" kind="small" tone="bad" style={styles.problem}>
          {problem}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  done: { backgroundColor: palette.tint.good },
  problem: { paddingVertical: space.xs, textAlign: 'right' },
}));
