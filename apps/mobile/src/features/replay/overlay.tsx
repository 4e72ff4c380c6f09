import {
  barTrailAt,
  JOINTS,
  jointsAt,
  type FramePoint,
  type Joint,
  type MeasuredRep,
  type PicturePlace,
  type Replay,
} from '@midfoot/shared';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { darkPalette, type StateTone } from '@/theme';

export interface Highlight {
  joints: readonly Joint[];
  tone: StateTone;
}

const BONES: Joint[][] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ...(['left', 'right'] as const).flatMap((side): Joint[][] => [
    [`${side}Shoulder`, `${side}Elbow`],
    [`${side}Elbow`, `${side}Wrist`],
    [`${side}Shoulder`, `${side}Hip`],
    [`${side}Hip`, `${side}Knee`],
    [`${side}Knee`, `${side}Ankle`],
  ]),
];
const BODY_JOINTS = [...new Set(BONES.flat())];

interface OverlayProps {
  replay: Replay;
  reps: readonly MeasuredRep[];
  atSec: number;
  place: PicturePlace;
  highlight?: Highlight;
}

/** The skeleton and bar path at one moment. Each layer is one path, as it redraws every frame. */
export function Overlay({ replay, reps, atSec, place, highlight }: OverlayProps) {
  const joints = jointsAt(replay, atSec);
  const trail = barTrailAt(replay, reps, atSec);
  const lit = highlight?.joints ?? [];

  const seen = (names: readonly Joint[]) =>
    names.map((name) => joints[JOINTS.indexOf(name)]).filter((point) => !!point);
  const at = ([x, y]: FramePoint) =>
    `${(place.left + x * place.width).toFixed(1)} ${(place.top + y * place.height).toFixed(1)}`;
  const line = (points: FramePoint[]) => (points.length > 1 ? `M${points.map(at).join('L')}` : '');
  const dots = (points: FramePoint[]) => points.map((point) => `M${at(point)}h0.1`).join('');
  const bones = (among: readonly Joint[]) =>
    BONES.filter((bone) => bone.every((joint) => among.includes(joint)))
      .map((bone) => line(seen(bone)))
      .join('');

  const { page, ink, accent } = darkPalette;
  const litColour = darkPalette[highlight?.tone ?? 'ink'];
  const skeleton = bones(BODY_JOINTS);
  const bar = dots(trail.slice(-1));
  return (
    <Svg testID="replay-overlay" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={skeleton + line(trail)} stroke={page} strokeOpacity={0.45} strokeWidth={5} />
        <Path testID="skeleton" d={skeleton} stroke={ink} strokeWidth={2} />
        <Path d={dots(seen(BODY_JOINTS))} stroke={ink} strokeWidth={6} />
        <Path d={dots(seen(lit))} stroke={litColour} strokeOpacity={0.35} strokeWidth={26} />
        <Path d={bones(lit)} stroke={litColour} strokeWidth={4} />
        <Path testID="lit-joints" d={dots(seen(lit))} stroke={litColour} strokeWidth={11} />
        <Path testID="bar-path" d={line(trail)} stroke={accent} strokeWidth={3} />
        <Path d={bar} stroke={page} strokeWidth={13} />
        <Path d={bar} stroke={accent} strokeWidth={9} />
      </G>
    </Svg>
  );
}
