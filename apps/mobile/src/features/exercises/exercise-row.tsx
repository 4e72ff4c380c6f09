import { capitalize, dotted, type Exercise } from '@midfoot/shared';
import { StyleSheet, View } from 'react-native';
import { CheckRow, GroupHeading, IconButton } from '@/components';
import { space } from '@/theme';

interface ExerciseRowProps {
  exercise: Exercise;
  /** Of the section that this row opens. */
  heading?: string;
  picked: boolean;
  onPick: (name: string, picked: boolean) => void;
  onEdit: (exercise: Exercise) => void;
}

export function ExerciseRow({ exercise, heading, picked, onPick, onEdit }: ExerciseRowProps) {
  const { name, muscleGroups, equipment, customId } = exercise;
  const facts = [muscleGroups.join(', '), equipment === 'other' ? '' : equipment];
  return (
    <View style={styles.fullWidth}>
      {heading ? <GroupHeading style={styles.heading}>{heading}</GroupHeading> : null}
      <CheckRow
        title={name}
        detail={dotted(...facts.map(capitalize))}
        checked={picked}
        onChange={(checked) => onPick(name, checked)}
        control={
          customId !== undefined && (
            <IconButton
              icon="create-outline"
              tone="soft"
              label={`Edit ${name}`}
              onPress={() => onEdit(exercise)}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -space.lg },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
