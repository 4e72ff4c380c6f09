import { formatNumber } from '@midfoot/shared';
import { useState, type ReactElement } from 'react';
import { Button, Rows } from '@/components';

const AT_FIRST = 4;
const PER_PRESS = 30;

interface ShortListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactElement;
}

/** The first few rows of a list that may hold thousands, and a button for more. */
export function ShortList<Item>({ items, renderRow }: ShortListProps<Item>) {
  const [shown, setShown] = useState(AT_FIRST);
  const hidden = items.length - shown;
  return (
    <>
      <Rows>{items.slice(0, shown).map(renderRow)}</Rows>
      {hidden > 0 && (
        <Button
          kind="secondary"
          label={
            hidden > PER_PRESS
              ? `Show ${PER_PRESS} of ${formatNumber(hidden)} more`
              : `Show ${hidden} more`
          }
          onPress={() => setShown(shown + PER_PRESS)}
        />
      )}
    </>
  );
}
