import { Column, Text } from '@/components';
import type { Tone } from '@/theme';

/** The coach's words as paragraphs. They are plain text: nothing in them becomes a link. */
export function CoachProse({ text, tone }: { text: string; tone?: Tone }) {
  return (
    <Column gap="sm">
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable tone={tone}>
          {paragraph}
        </Text>
      ))}
    </Column>
  );
}
