import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the screen's first frame, which need not wait for what is out of view. */
export function BelowFold({ when = true, children }: { when?: boolean; children: ReactNode }) {
  return useDeferredValue(true, !when) ? children : null;
}
