import { LOAD_SIGNS, weight, type DraftExercise } from '@midfoot/shared';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components';
import { useUnits } from '@/sync';
import { space, TOUCH } from '@/theme';

export const COLUMN = { weight: 66, count: 52 } as const;

/** On the narrowest phones the RPE shows under the set's number instead. */
export const useHasRpeColumn = () => useWindowDimensions().width >= 360;

export function SetHeadings({ loadKind, measure }: Pick<DraftExercise, 'loadKind' | 'measure'>) {
  const units = useUnits();
  const hasRpe = useHasRpeColumn();
  const heading = (title: string, width?: number) => (
    <Text
      kind="caps"
      tone="faint"
      centered
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={width ? { width } : columnStyles.previous}
    >
      {title}
    </Text>
  );
  return (
    <View aria-hidden style={columnStyles.row}>
      {heading('Set', TOUCH)}
      {heading('Previous')}
      {heading(LOAD_SIGNS[loadKind] + weight.unit(units), COLUMN.weight)}
      {heading(measure === 'reps' ? 'Reps' : 'Time', COLUMN.count)}
      {hasRpe && heading('RPE', TOUCH)}
      {heading('', TOUCH)}
    </View>
  );
}

export const columnStyles = StyleSheet.create({
  // Rows reach into the page's margins, which is what fits five targets on a 320 pt screen.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: -space.lg,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    paddingVertical: 3,
  },
  previous: { flex: 1 },
});
