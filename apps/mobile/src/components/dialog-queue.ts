import { create } from 'zustand';
import { onBrowserMove } from '@/platform/browser-history';
import type { ButtonKind } from './button';
import type { IconName } from './icon';

export interface Choice<Value> {
  value: Value;
  /** A verb. */
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
}

interface Question<Value> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
}

interface OpenQuestion extends Question<unknown> {
  id: number;
  /** With the chosen choice's place, or nothing when dismissed. */
  answer(index?: number): void;
}

export const useDialogQueue = create<{ questions: OpenQuestion[] }>(() => ({ questions: [] }));

export function dismissQuestions(): void {
  for (const question of useDialogQueue.getState().questions) question.answer();
}

// A question is about its screen, and must not outstay it.
onBrowserMove(dismissQuestions);

let lastId = 0;

/** Asks in a dialog, after any that is already open. Dismissing it answers `undefined`. */
export function choose<const Value>(question: Question<Value>): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (index = -1) => {
      useDialogQueue.setState(({ questions }) => ({
        questions: questions.filter((open) => open.id !== id),
      }));
      resolve(question.choices[index]?.value);
    };
    useDialogQueue.setState(({ questions }) => ({
      questions: [...questions, { ...question, id, answer }],
    }));
  });
}

interface Confirmation {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export async function confirm({
  action,
  cancel = 'Cancel',
  destructive,
  ...words
}: Confirmation): Promise<boolean> {
  const choices: Choice<boolean>[] = [
    { value: false, label: cancel },
    { value: true, label: action, kind: destructive ? 'destructive' : 'primary' },
  ];
  return (await choose({ ...words, choices })) ?? false;
}

/** Queries an unlikely value, such as "2,000 kg", before it is saved. */
export const confirmUnlikely = (message: string) =>
  confirm({ title: 'Did you mean that?', message, action: 'Keep it', cancel: 'Change it' });
