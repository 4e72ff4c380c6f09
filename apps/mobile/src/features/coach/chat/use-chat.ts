import { chronologically, type ChatMessage } from '@midfoot/shared';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { newId } from '@/platform/ids';
import { cachedValue, receiveRecord, useDeviceValue, useRecords } from '@/sync';
import { askCoach } from '../ask-coach';
import { confirmAiUse } from '../confirm-ai-use';

/** The id stays with the text, so that sending it again cannot add it twice. */
type Question = Pick<ChatMessage, 'id' | 'text'>;

export type Said = Pick<ChatMessage, 'id' | 'role' | 'text'>;

/** The server answers with the reply alone. This shows the question until sync brings its copy. */
function questionBefore(reply: ChatMessage, { id, text }: Question): ChatMessage {
  const createdAt = new Date(Date.parse(reply.createdAt) - 1).toISOString();
  return { ...reply, id, text, role: 'user', createdAt, updatedAt: new Date(0).toISOString() };
}

/** An analysis's thread, and a question that stays on the device until it has been answered. */
export function useChat(analysisId: string) {
  const kept = cachedValue<Question>(`question/${analysisId}`);
  const mutationKey = ['chat', analysisId];

  const request = useMutation({
    mutationKey,
    mutationFn: (question: Question) =>
      askCoach<ChatMessage>(`/analyses/${analysisId}/messages`, question),
    onSuccess(reply, question) {
      receiveRecord('chatMessage', questionBefore(reply, question));
      receiveRecord('chatMessage', reply);
      if (kept.get()?.id === question.id) kept.set(undefined);
    },
    onError(_, question) {
      const typedSince = kept.get() ?? question;
      kept.set(
        typedSince.id === question.id
          ? question
          : { id: newId(), text: `${question.text}\n${typedSince.text}` },
      );
    },
  });
  // Found by key, so that a request is still shown after leaving the screen and coming back.
  const [inFlight] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Question,
  });

  const stored = useRecords('chatMessage')
    .filter((message) => message.analysisId === analysisId)
    .sort((a, b) => chronologically(a.createdAt, b.createdAt));
  const unanswered = (question: Question | undefined) =>
    stored.some(({ id }) => id === question?.id) ? undefined : question;
  const asked = unanswered(inFlight);
  const draft = unanswered(useDeviceValue(kept));
  const thread: Said[] = asked ? [...stored, { ...asked, role: 'user' }] : stored;

  return {
    thread,
    answering: asked !== undefined,
    text: draft && draft.id !== asked?.id ? draft.text : '',
    error: draft ? request.error : null,
    type(text: string) {
      if (request.error) request.reset();
      kept.set(text ? { id: newId(), text } : undefined);
    },
    async send() {
      const question = kept.get();
      if (question && (await confirmAiUse())) request.mutate(question);
    },
  };
}
