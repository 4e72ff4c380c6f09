import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Card, Section } from '@/components';
import { CoachProse, TypingIndicator } from '@/features/coach';

interface CoachWordsProps extends Pick<ViewProps, 'onLayout'> {
  title: string;
  text?: string;
  thinking: boolean;
  action?: ReactNode;
}

/** What the coach made of a pair, or that it is still looking. */
export function CoachWords({ title, text, thinking, action, onLayout }: CoachWordsProps) {
  if (!text && !thinking) return null;
  return (
    <View onLayout={onLayout}>
      <Section title={title} action={action}>
        <Card>
          {text && !thinking ? (
            <CoachProse text={text} />
          ) : (
            <TypingIndicator label="The coach is looking at both" />
          )}
        </Card>
      </Section>
    </View>
  );
}
