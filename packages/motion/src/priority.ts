import type { ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

/** Lets requests on the same machine go before video work. */
export function lowerPriority({ pid }: ChildProcess): void {
  const { PRIORITY_BELOW_NORMAL } = constants.priority;
  if (pid !== undefined && getPriority() < PRIORITY_BELOW_NORMAL) {
    setPriority(pid, PRIORITY_BELOW_NORMAL);
  }
}
