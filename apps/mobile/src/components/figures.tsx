import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Column } from './layout';
import { Text } from './text';

interface FigureProps {
  label: string;
  value: string | number;
  unit?: string;
  tone?: Tone;
}

/** Stands in for a figure that there is no data for. */
export const NO_FIGURE = { value: '–' };

const spoken = ({ label, value, unit }: FigureProps) => `${label}: ${value} ${unit ?? ''}`.trim();

/** The one big figure of a screen. Its children say how it has changed. */
export function Hero({ children, ...figure }: FigureProps & { children?: ReactNode }) {
  const { label, value, unit, tone } = figure;
  return (
    <Column gap="xs">
      <Column gap="xs" accessible role="group" aria-label={spoken(figure)}>
        <Text kind="caps" tone="accent">
          {label}
        </Text>
        <Text kind="hero" tone={tone}>
          {value}
          {unit ? <Text kind="heading" tone="faint">{` ${unit}`}</Text> : null}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

/** Unboxed columns of `Stat`, which wrap when they no longer fit. */
export function Stats({ children }: { children: ReactNode }) {
  return <View style={styles.stats}>{children}</View>;
}

export function Stat(figure: FigureProps) {
  const { label, value, unit, tone } = figure;
  return (
    <View accessible role="group" aria-label={spoken(figure)} style={styles.stat}>
      <Text kind="caps" tone="faint" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text kind="heading" tone={tone}>
        {value}
        {unit ? <Text kind="small" tone="faint">{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  stat: { flexGrow: 1, minWidth: 72, gap: space.xs },
});
