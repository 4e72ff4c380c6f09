import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from './button';
import { Column, Inline } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface ReorderButtonProps {
  /** What the items are: "exercises". */
  subject: string;
  items: readonly { key: string | number; name: string }[];
  onMove: (from: number, to: number) => void;
  onRemove?: (index: number) => void;
}

/** Opens a sheet in which a list's items move up and down. It needs two items to show. */
export function ReorderButton({ subject, items, onMove, onRemove }: ReorderButtonProps) {
  const [open, setOpen] = useState(false);
  const label = onRemove ? 'Reorder or remove' : 'Reorder';
  const title = `${label} ${subject}`;
  if (items.length < 2 && !open) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="swap-vertical"
        label={label}
        aria-label={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column gap="none">
            {items.map(({ key, name }, index) => (
              <Inline key={key} gap="none">
                <Text style={styles.name}>{name}</Text>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  repeatable
                  disabled={index === 0}
                  onPress={() => onMove(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${name} down`}
                  repeatable
                  disabled={index === items.length - 1}
                  onPress={() => onMove(index, index + 1)}
                />
                {onRemove && (
                  <IconButton
                    icon="trash-outline"
                    tone="bad"
                    label={`Remove ${name}`}
                    disabled={items.length === 1}
                    onPress={() => onRemove(index)}
                  />
                )}
              </Inline>
            ))}
          </Column>
          <Button label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
