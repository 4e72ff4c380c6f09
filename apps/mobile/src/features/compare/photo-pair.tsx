import {
  bodyWeightNear,
  capitalize,
  daysBetween,
  dotted,
  formatDay,
  formatNumber,
  weight,
  type ProgressPhoto,
} from '@midfoot/shared';
import { Column, Inline, Stat, Stats, Text } from '@/components';
import { FullPhoto } from '@/features/photos/full-photo';
import { useRecords, useUnits } from '@/sync';
import { SIDES, type Pair } from './pair';
import { SideButton } from './side-button';

/** Two photos side by side, with the days and the weight between them. */
export function PhotoPair({ pair }: { pair: Pair<ProgressPhoto> }) {
  const { left, right } = pair;
  const units = useUnits();
  const entries = useRecords('bodyEntry');
  const kg = {
    left: bodyWeightNear(entries, left.takenAt),
    right: bodyWeightNear(entries, right.takenAt),
  };
  const days = daysBetween(left.takenAt, right.takenAt);
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Inline align="flex-start">
          {SIDES.map((side) => (
            <SideButton
              key={side}
              action={`Change ${side} photo`}
              title={formatDay(pair[side].takenAt)}
              detail={dotted(
                capitalize(pair[side].pose),
                kg[side] !== undefined && weight.format(kg[side], units, 1),
              )}
              onPress={() => pair.change(side)}
            />
          ))}
        </Inline>
        <Inline>
          {[left, right].map((photo) => (
            <FullPhoto key={photo.id} photo={photo} size={{ flex: 1, aspectRatio: 2 / 3 }} />
          ))}
        </Inline>
      </Column>
      <Stats>
        <Stat label="Time between" value={formatNumber(days)} unit={days === 1 ? 'day' : 'days'} />
        {kg.left !== undefined && kg.right !== undefined && (
          <Stat label="Weight change" {...weight.change(kg.right - kg.left, units)} />
        )}
      </Stats>
      {left.pose !== right.pose && (
        <Text kind="small" tone="faint">
          These are different poses. Two of the same pose show change best.
        </Text>
      )}
    </Column>
  );
}
