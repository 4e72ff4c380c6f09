import type { ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

const PRIORITIES = {
  /** A request is waiting for it. */
  request: constants.priority.PRIORITY_NORMAL,
  score: constants.priority.PRIORITY_BELOW_NORMAL,
  background: constants.priority.PRIORITY_LOW,
};

export type Urgency = keyof typeof PRIORITIES;

/** Lets more urgent work on the same machine go first. */
export function lowerPriority({ pid }: ChildProcess, urgency: Urgency): void {
  if (pid === undefined || getPriority() >= PRIORITIES[urgency]) return;
  try {
    setPriority(pid, PRIORITIES[urgency]);
  } catch {
    // It has already ended, which its caller is about to hear.
  }
}
