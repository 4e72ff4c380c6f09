import { AI_ESTIMATE, describeDay, LIFT_LABELS, type FormAnalysis } from '@midfoot/shared';
import { useLocalSearchParams } from 'expo-router';
import { EmptyState, OfflineBanner, Screen, Text } from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { RequestProblem } from '@/features/shell/request-problem';
import { useOnline } from '@/platform/network';
import { useToday } from '@/platform/today';
import { useRecord } from '@/sync';
import { Composer } from './composer';
import { FirstQuestions } from './first-questions';
import { Thread } from './thread';
import { useChat } from './use-chat';

function Subject({ analysis: { liftType, date, score, scoreSource } }: { analysis: FormAnalysis }) {
  const day = describeDay(date, useToday());
  return (
    <Text kind="small" tone="faint" centered>
      {LIFT_LABELS[liftType]} · {day} · {scoreSource === 'estimated' ? AI_ESTIMATE : 'Score'}{' '}
      {score}
    </Text>
  );
}

function Chat({ analysis }: { analysis: FormAnalysis }) {
  const { thread, answering, text, error, type, send } = useChat(analysis.id);
  const online = useOnline();

  function ask(question: string) {
    type(question);
    if (online) void send();
  }

  return (
    <Screen
      title="Coach chat"
      scroll={false}
      pinned={<Subject analysis={analysis} />}
      footer={
        <>
          <OfflineBanner message="What you type is kept until you can send it." />
          {online && <RequestProblem error={error} action={{ label: 'Retry', onPress: send }} />}
          <Composer text={text} waiting={answering || !online} onType={type} onSend={send} />
        </>
      }
    >
      {thread.length ? (
        <Thread analysis={analysis} thread={thread} answering={answering} />
      ) : (
        <FirstQuestions analysis={analysis} onPick={text ? undefined : ask} />
      )}
    </Screen>
  );
}

export function ChatScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const analysis = useRecord('formAnalysis', id);
  if (!analysis) return <NotFoundScreen what="form check" />;
  if (analysis.status === 'done') return <Chat key={id} analysis={analysis} />;
  return (
    <Screen title="Coach chat">
      <EmptyState
        icon="hourglass-outline"
        title="No score to talk about yet"
        message="You can ask the coach once this form check is done."
      />
    </Screen>
  );
}
