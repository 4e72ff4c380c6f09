// Edits to a list whose items carry a key. Each gives a new list.

interface Keyed {
  key: number;
}

export const nextKey = (items: readonly Keyed[]) =>
  Math.max(-1, ...items.map(({ key }) => key)) + 1;

export const changing = <Item extends Keyed>(
  items: Item[],
  key: number,
  change: (item: Item) => Item,
) => items.map((item) => (item.key === key ? change(item) : item));

export const without = <Item extends Keyed>(items: Item[], key: number) =>
  items.filter((item) => item.key !== key);

export const inserting = <Item>(items: Item[], index: number, item: Item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

export function moving<Item extends Keyed>(items: Item[], from: number, to: number): Item[] {
  const moved = items[from];
  return moved ? inserting(without(items, moved.key), to, moved) : items;
}
