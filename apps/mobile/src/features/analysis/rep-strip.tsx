import { formatNumber, type MeasuredRep, type Measurement } from '@midfoot/shared';
import { ScrollView } from 'react-native';
import { Column, Inline, scoreTone, Text, Touchable } from '@/components';
import { usePlaybackState, type Playback } from '@/features/replay/playback';
import { corner, space, themedStyles } from '@/theme';

function figuresOf({ loweringSec, liftingSec, speedMps, rangeCm }: MeasuredRep) {
  const figures = [
    ['Down', loweringSec?.toFixed(1), 's'],
    ['Up', liftingSec.toFixed(1), 's'],
    ['Speed', speedMps?.toFixed(2), 'm/s'],
    ['Range', rangeCm?.toFixed(0), 'cm'],
  ];
  return figures.flatMap(([name, value, unit]) =>
    value ? { name, value: `${value} ${unit}` } : [],
  );
}

interface RepStripProps {
  measurement: Measurement;
  playback: Playback;
  onPlay: (rep: MeasuredRep) => void;
}

/** A card for each rep. The one on screen is outlined, and a tap plays it. */
export function RepStrip({ measurement: { reps, speedLossPct }, playback, onPlay }: RepStripProps) {
  const styles = useStyles();
  const current = usePlaybackState(playback, ({ atSec }) =>
    reps.find((rep) => atSec >= rep.startSec && atSec <= rep.endSec),
  );
  if (reps.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label="Reps">
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {reps.map((rep, index) => (
          <Touchable
            key={index}
            onPress={() => onPlay(rep)}
            style={[styles.rep, rep === current && styles.current]}
          >
            <Inline justify="space-between" align="baseline">
              <Text kind="label">Rep {index + 1}</Text>
              {rep.score !== null && (
                <Text kind="heading" tone={scoreTone(rep.score)}>
                  {rep.score}
                </Text>
              )}
            </Inline>
            {figuresOf(rep).map(({ name, value }) => (
              <Inline key={name} justify="space-between">
                <Text kind="tiny" tone="faint">
                  {name}
                </Text>
                <Text kind="tiny" tone="soft" tabular>
                  {value}
                </Text>
              </Inline>
            ))}
          </Touchable>
        ))}
      </ScrollView>
      {speedLossPct !== null && (
        <Text kind="small" tone="faint">
          {speedLossPct > 0
            ? `The bar slowed ${formatNumber(speedLossPct, 0)}% from your fastest rep to your last.`
            : 'The bar lost no speed over the set.'}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexGrow: 1, gap: space.sm },
  rep: {
    flexGrow: 1,
    minWidth: 96,
    maxWidth: 220,
    gap: 3,
    paddingHorizontal: 9,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  current: { borderColor: palette.accent },
}));
