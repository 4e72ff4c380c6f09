import type { FormAnalysis } from '@midfoot/shared';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Column, Divider, Scroll } from '@/components';
import { space } from '@/theme';
import { TypingIndicator } from '../typing-indicator';
import { Message } from './message';
import type { Said } from './use-chat';

interface ThreadProps {
  analysis: FormAnalysis;
  thread: Said[];
  answering: boolean;
}

/** Scrolls to the latest question, not to the end, so that a long reply is read from its start. */
export function Thread({ analysis, thread, answering }: ThreadProps) {
  const scroll = useRef<ScrollView>(null);
  const latestTop = useRef(0);
  const showLatest = () =>
    scroll.current?.scrollTo({ y: latestTop.current - space.md, animated: false });

  const latest = Math.max(0, thread.map(({ role }) => role).lastIndexOf('user'));
  const messages = thread.map((said) => <Message key={said.id} said={said} analysis={analysis} />);
  return (
    <Column grow gap="none" onLayout={showLatest}>
      <Divider />
      <Scroll ref={scroll}>
        {messages.slice(0, latest)}
        <Column
          key={latest}
          gap="xl"
          aria-live="polite"
          onLayout={({ nativeEvent }) => {
            latestTop.current = nativeEvent.layout.y;
            showLatest();
          }}
        >
          {messages.slice(latest)}
          {answering && <TypingIndicator label="Coach is typing" />}
        </Column>
      </Scroll>
    </Column>
  );
}
