import { TopLayer } from '@/platform/layers';
import { Button } from './button';
import { useDialogQueue } from './dialog-queue';
import { Column, Inline } from './layout';
import { ModalCard } from './modal-card';
import { Text } from './text';

/** The question at the head of the queue. */
export function Dialog() {
  const question = useDialogQueue(({ questions }) => questions[0]);
  if (!question) return null;

  const { id, title, message, choices, answer } = question;
  const isPair = choices.length === 2;
  const buttons = choices.map(({ label, kind = 'secondary', icon }, index) => (
    <Button key={index} {...{ label, kind, icon }} grow={isPair} onPress={() => answer(index)} />
  ));
  const answers = isPair ? <Inline wrap>{buttons}</Inline> : <Column gap="sm">{buttons}</Column>;
  return (
    <ModalCard
      key={id}
      layer={TopLayer}
      title={title}
      footer={message ? answers : undefined}
      onClose={() => answer()}
    >
      {message ? <Text tone="soft">{message}</Text> : answers}
    </ModalCard>
  );
}
