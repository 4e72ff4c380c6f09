import { TopLayer } from '@/platform/layers';
import { Button } from './button';
import { useDialogQueue } from './dialog-queue';
import { Column, Inline } from './layout';
import { ModalCard } from './modal-card';
import { Text } from './text';

const SHORT_LABEL = 12;

/** The question at the head of the queue. */
export function Dialog() {
  const question = useDialogQueue(({ questions }) => questions[0]);
  if (!question) return null;
  const { id, title, message, choices, answer } = question;
  const shareRow =
    choices.length === 2 && choices.every(({ label }) => label.length <= SHORT_LABEL);
  const Buttons = shareRow ? Inline : Column;
  return (
    <ModalCard key={id} layer={TopLayer} title={title} onClose={() => answer()}>
      {message ? <Text tone="soft">{message}</Text> : null}
      <Buttons gap="sm">
        {choices.map(({ label, kind = 'secondary', icon }, index) => (
          <Button
            key={index}
            label={label}
            kind={kind}
            icon={icon}
            grow={shareRow}
            onPress={() => answer(index)}
          />
        ))}
      </Buttons>
    </ModalCard>
  );
}
