import { repsMentioned, type FormAnalysis } from '@midfoot/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, Column, Inline, Text } from '@/components';
import { corner, space, themedStyles } from '@/theme';
import { CoachProse } from '../coach-prose';
import type { Said } from './use-chat';

function RepLinks({ text, analysis }: { text: string; analysis: FormAnalysis }) {
  const reps = analysis.measurement?.reps ?? [];
  const mentioned = repsMentioned(text, reps.length);
  if (!mentioned.length) return null;
  return (
    <Inline wrap style={{ rowGap: 0 }}>
      {mentioned.map((rep) => (
        <Button
          key={rep}
          compact
          kind="secondary"
          icon="play"
          label={`Rep ${rep}`}
          aria-label={`Watch rep ${rep}`}
          onPress={() => router.push(`/analysis/${analysis.id}?at=${reps[rep - 1]?.turnSec}`)}
        />
      ))}
    </Inline>
  );
}

export function Message({ said, analysis }: { said: Said; analysis: FormAnalysis }) {
  const styles = useStyles();
  return said.role === 'user' ? (
    <View role="group" aria-label="You" style={styles.bubble}>
      <Text selectable>{said.text.trim()}</Text>
    </View>
  ) : (
    <Column role="group" aria-label="Coach" gap="sm">
      <CoachProse text={said.text} />
      <RepLinks text={said.text} analysis={analysis} />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: corner.sheet,
    borderBottomRightRadius: corner.cell,
    backgroundColor: palette.tint.accent,
  },
}));
