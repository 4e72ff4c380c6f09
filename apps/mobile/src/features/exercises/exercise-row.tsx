import { capitalize, type Exercise } from '@midfoot/shared';
import { StyleSheet, View } from 'react-native';
import { CheckRow, IconButton, Text } from '@/components';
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
      {heading ? (
        <Text role="heading" aria-level={2} kind="caps" tone="faint" style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <CheckRow
        title={name}
        detail={facts.filter(Boolean).map(capitalize).join(' · ')}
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
