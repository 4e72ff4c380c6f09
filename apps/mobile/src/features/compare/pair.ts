import type { Comparison } from '@midfoot/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** A side that is left out is filled with a fitting partner. */
export const openCompare = (kind: Comparison['kind'], left?: string, right?: string) =>
  router.push({ pathname: '/compare', params: { kind, left, right } });

/**
 * The two items that the address names, the earlier on the left. `items` come newest first, and
 * `partnerFor` picks a missing side from the others, of which the older ones come first.
 */
export function usePair<Item extends { id: string }>(
  items: readonly Item[],
  partnerFor: (item: Item, others: readonly Item[]) => Item | undefined,
) {
  const params = useLocalSearchParams<Partial<Record<Side, string>>>();
  const [changing, change] = useState<Side>();
  usePreventRemove(!!changing, () => change(undefined));

  const named = items.filter(({ id }) => id === params.left || id === params.right);
  const first = named[0] ?? items[0];
  const at = first ? items.indexOf(first) : 0;
  const others = [...items.slice(at + 1), ...items.slice(0, at).reverse()];
  const second = named[1] ?? (first && partnerFor(first, others)) ?? others[0];
  const [right, left] = items.filter((item) => item === first || item === second);
  if (!left || !right) return undefined;

  const kept = changing === 'left' ? right : left;
  return {
    left,
    right,
    /** The side for which the lifter is choosing another item. */
    changing,
    change,
    choices: items.filter((item) => item !== kept),
    choose({ id }: Item) {
      const side = changing ?? 'left';
      router.setParams({ left: left.id, right: right.id, [side]: id });
      change(undefined);
    },
  };
}

export type Pair<Item extends { id: string }> = NonNullable<ReturnType<typeof usePair<Item>>>;
