import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles, type StateTone } from '@/theme';
import { Icon, IconTile, type IconName } from './icon';
import { Column, Divider } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** A card of rows, with hairlines between them. */
export function Rows({ children }: { children: ReactNode }) {
  const styles = useRowStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider inset={space.lg} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: StateTone;
  /** In place of the icon: a thumbnail, a rank. */
  leading?: ReactNode;
  /** Text or a tag at the end of the row. */
  value?: ReactNode;
  /** A control of its own, beside the row's press area. */
  control?: ReactNode;
  onPress?: () => unknown;
}

export function Row({ title, detail, icon, tone, leading, value, control, onPress }: RowProps) {
  const styles = useRowStyles();
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.middle}>
        <Column gap="none" style={styles.words}>
          <Text kind="strong">{title}</Text>
          {detail ? (
            <Text kind="small" tone="faint">
              {detail}
            </Text>
          ) : null}
        </Column>
        {typeof value === 'string' ? <Text tone="soft">{value}</Text> : value}
      </View>
      {onPress && !control && <Icon name="chevron-forward" size={18} tone="faint" />}
    </>
  );
  return (
    <View style={styles.line}>
      {onPress ? (
        <Touchable feedback="fill" onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

export const useRowStyles = themedStyles((palette) => ({
  group: { overflow: 'hidden', borderRadius: corner.card, backgroundColor: palette.card },
  line: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  // A value that would squeeze the words, as it does in large text, goes under them.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
}));
