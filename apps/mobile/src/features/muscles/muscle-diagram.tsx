import { capitalize, type MuscleGroup, type MuscleWeek } from '@midfoot/shared';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Column, Inline, Text } from '@/components';
import { BodyFigure, type Slug } from '@/platform/body-figure';
import { space, usePalette, type Palette } from '@/theme';

const MUSCLES: Record<MuscleGroup, Slug[]> = {
  chest: ['chest'],
  back: ['trapezius', 'upper-back', 'lower-back'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  core: ['abs', 'obliques'],
  legs: ['gluteal', 'quadriceps', 'hamstring', 'adductors', 'calves', 'tibialis'],
};
const UNTRACKED: Slug[] = ['head', 'hair', 'neck', 'forearm', 'hands', 'knees', 'ankles', 'feet'];

/** The figure's width at a scale of 1. */
const FIGURE_WIDTH = 200;

// Neglected is hollow, so that it differs from overworked by more than its hue.
const paints = (palette: Palette) => ({
  neglected: { fill: palette.tint.caution, stroke: palette.caution, strokeWidth: 7 },
  balanced: { fill: palette.shades[2], stroke: palette.card, strokeWidth: 0 },
  overworked: { fill: palette.bad, stroke: palette.card, strokeWidth: 0 },
});

interface MuscleDiagramProps {
  week: readonly MuscleWeek[];
  onPress: (group: MuscleGroup) => void;
}

export function MuscleDiagram({ week, onPress }: MuscleDiagramProps) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const paint = paints(palette);
  const parts = [
    ...week.flatMap(({ group, status }) =>
      MUSCLES[group].map((slug) => ({ slug, styles: paint[status] })),
    ),
    ...UNTRACKED.map((slug) => ({ slug, color: palette.edge })),
  ];

  function pressPart({ slug }: { slug?: Slug }) {
    const muscle = week.find(({ group }) => slug && MUSCLES[group].includes(slug));
    if (muscle) onPress(muscle.group);
  }

  return (
    <Card>
      <Inline
        accessible
        role="img"
        aria-label={`Body diagram: ${week.map(({ group, status }) => `${group} ${status}`).join(', ')}`}
        gap="none"
        justify="space-evenly"
      >
        {(['front', 'back'] as const).map((side) => (
          <Column key={side} gap="none" align="center">
            <BodyFigure
              side={side}
              data={parts}
              border="none"
              scale={Math.min(0.75, (width - 4 * space.lg) / 2 / FIGURE_WIDTH)}
              onBodyPartPress={pressPart}
            />
            <Text kind="caps" tone="faint">
              {side}
            </Text>
          </Column>
        ))}
      </Inline>
      <Inline wrap gap="md" justify="center">
        {Object.entries(paint).map(([status, { fill, stroke }]) => (
          <Inline key={status} gap="xs">
            <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />
            <Text kind="tiny" tone="soft">
              {capitalize(status)}
            </Text>
          </Inline>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1 },
});
