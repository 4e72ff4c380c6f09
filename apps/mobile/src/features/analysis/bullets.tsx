import { StyleSheet } from 'react-native';
import { Inline, Text } from '@/components';

/** Sentences as a list, for use inside a `Card`. One alone needs no mark. */
export function Bullets({ items, numbered }: { items: readonly string[]; numbered?: boolean }) {
  return items.map((item, index) => (
    <Inline key={index} align="baseline">
      {items.length > 1 && (
        <Text aria-hidden kind="label" tone="faint" tabular style={styles.mark}>
          {numbered ? index + 1 : '•'}
        </Text>
      )}
      <Text selectable style={styles.text}>
        {item}
      </Text>
    </Inline>
  ));
}

const styles = StyleSheet.create({ mark: { minWidth: 12 }, text: { flex: 1 } });
