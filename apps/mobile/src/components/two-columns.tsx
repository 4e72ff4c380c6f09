import type { ReactNode } from 'react';
import { useFits } from '@/theme';
import { Column } from './layout';

/** A dashboard's two halves: side by side where they fit, and otherwise one above the other. */
export function TwoColumns({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const fits = useFits('columns');
  return (
    <Column gap="xl" style={fits && { flexDirection: 'row' }}>
      <Column gap="xl" grow={fits}>
        {first}
      </Column>
      <Column gap="xl" grow={fits}>
        {second}
      </Column>
    </Column>
  );
}
