import { LIFT_LABELS, VIDEO_LIMITS, type LiftType } from '@midfoot/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Card, Column, Icon, Inline, Section, Text, type IconName } from '@/components';
import { font, usePalette } from '@/theme';
import { FILMING_SETUPS } from './filming-setups';

const PANEL = { width: '100%', height: 150, viewBox: '0 0 150 150' } as const;

/** The lifter faces right, with the bar across the page. */
function FromAbove({ lift }: { lift: LiftType }) {
  const { ink, soft, faint, card, pressed, accent, tint } = usePalette();
  const { degrees, lying } = FILMING_SETUPS[lift];
  return (
    <Svg {...PANEL}>
      <G transform={`translate(${75 - degrees / 2} 40)`}>
        <G transform={`rotate(${-degrees})`}>
          <Path d="M0 98L-46 -8Q0 -28 46 -8Z" fill={tint.accent} />
          <Path d="M0 92V42" stroke={accent} strokeWidth={1.5} strokeDasharray="3 4" />
          <Rect x={-12} y={96} width={24} height={7} rx={3} fill={accent} />
        </G>
        {lying && <Rect x={-18} y={-8} width={62} height={16} rx={3} fill={pressed} />}
        <Path
          d={lying ? 'M26 -4L48 -12M26 4L48 12' : 'M4 -8L17 -10M4 8L17 10'}
          stroke={faint}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Ellipse cx={lying ? 12 : 1} rx={lying ? 19 : 7} ry={lying ? 11 : 15} fill={soft} />
        <G stroke={ink} strokeLinecap="round">
          <Path d="M0 -35V35" strokeWidth={2} />
          <Path d="M-8 -28H8M-8 28H8" strokeWidth={5} />
        </G>
        <Circle cx={lying ? -11 : 4} r={7} fill={ink} stroke={card} strokeWidth={1.5} />
        <SvgText
          x={degrees * 1.3 - 20}
          y={80}
          textAnchor="end"
          fill={soft}
          fontSize={12}
          fontFamily={font.semibold}
        >
          3 m
        </SvgText>
      </G>
    </Svg>
  );
}

function OnScreen({ lift }: { lift: LiftType }) {
  const { ink, edge, page, accent, tint } = usePalette();
  const { lying, figure } = FILMING_SETUPS[lift];
  const [width, height] = lying ? [142, 88] : [88, 142];
  return (
    <Svg {...PANEL}>
      <Rect
        x={75 - width / 2}
        y={75 - height / 2}
        width={width}
        height={height}
        rx={13}
        fill={page}
        stroke={edge}
        strokeWidth={3}
      />
      <G
        transform={`translate(15 ${lying ? -2 : 17}) scale(1.2)`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={lying ? 'M4 94H96M14 75H64M22 75V94M56 75V94' : 'M22 94H78'}
          stroke={edge}
          strokeWidth={2.5}
        />
        <Path d={figure.limbs} stroke={ink} strokeWidth={4.5} />
        <Circle cx={figure.head[0]} cy={figure.head[1]} r={6} fill={ink} />
        <Circle
          cx={figure.plate[0]}
          cy={figure.plate[1]}
          r={lift === 'other' ? 5 : 10}
          fill={tint.accent}
          stroke={accent}
          strokeWidth={2.5}
        />
      </G>
    </Svg>
  );
}

function Tip({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Inline gap="md" align="flex-start">
      <Icon name={icon} size={17} tone="faint" />
      <Text kind="small" tone="soft" style={styles.grow}>
        {text}
      </Text>
    </Inline>
  );
}

/** Where to put the phone for a lift, and what it should then see. */
export function FilmingGuide({ lift }: { lift: LiftType }) {
  const { where, frame } = FILMING_SETUPS[lift];
  const { minSec, maxSec } = VIDEO_LIMITS;
  return (
    <Section title="Where to put the phone">
      <Card>
        <Inline accessible role="img" aria-label={`Diagram of how to film: ${LIFT_LABELS[lift]}`}>
          <View style={styles.grow}>
            <FromAbove lift={lift} />
            <Text kind="tiny" tone="faint" centered>
              From above
            </Text>
          </View>
          <View style={styles.grow}>
            <OnScreen lift={lift} />
            <Text kind="tiny" tone="faint" centered>
              On your screen
            </Text>
          </View>
        </Inline>
        <Column gap="sm">
          <Tip icon="locate-outline" text={where} />
          <Tip icon="scan-outline" text={frame} />
          <Tip
            icon="timer-outline"
            text={`One set, ${minSec} to ${maxSec} seconds, with the phone propped still`}
          />
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
