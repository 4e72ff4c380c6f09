import type { ReactNode } from 'react';

/** A phone takes a covered tab off the screen by itself. */
export function WhileFocused({ children }: { children: ReactNode }) {
  return children;
}
