// What the server measures in a clip. Times are seconds from the start of the playback copy.

export const LIFT_TYPES = ['squat', 'bench', 'deadlift', 'ohp', 'row', 'other'] as const;
export type LiftType = (typeof LIFT_TYPES)[number];

export const LIFT_LABELS: Record<LiftType, string> = {
  squat: 'Squat',
  bench: 'Bench press',
  deadlift: 'Deadlift',
  ohp: 'Overhead press',
  row: 'Row',
  other: 'Other lift',
};

/** In the pose model's order. */
export const JOINTS = [
  'nose',
  'leftEye',
  'rightEye',
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;
export type Joint = (typeof JOINTS)[number];

export type CameraView = 'side' | 'oblique' | 'front' | 'rear';

export type CheckResult = 'pass' | 'minor' | 'major' | 'not-seen';

export interface MeasuredRep {
  startSec: number;
  /** Where the rep reverses: the bottom of a squat, the lockout of a deadlift. */
  turnSec: number;
  endSec: number;
  score: number | null;
  liftingSec: number;
  /** `null` when the clip ends before the weight comes down. */
  loweringSec: number | null;
  /** Range and mean lifting speed exist only where a plate was tracked. */
  rangeCm: number | null;
  speedMps: number | null;
}

/** The moment that best shows a check: its worst rep, or a typical one when it passed. */
export interface CheckEvidence {
  /** Counted from 1. */
  rep: number;
  atSec: number;
  joints: Joint[];
  /** Read as "label: value unit", such as "Knee angle at the top: 152°". */
  label: string;
  value: number;
  unit: string;
  /** What passes, such as "160° or more". */
  target: string;
}

export interface MeasuredCheck {
  id: string;
  title: string;
  result: CheckResult;
  /** Whole points. The score is 100 less their sum. */
  pointsLost: number;
  /** The reps that showed the fault, counted from 1. */
  faultReps: number[];
  /** A sentence on what was measured or, when not seen, why not. */
  finding: string;
  evidence: CheckEvidence | null;
  /** For a check that was not seen: how to film so that it is. */
  howToFilm: string | null;
}

export interface Measurement {
  view: CameraView | null;
  /** `null` when too little could be measured. */
  score: number | null;
  reps: MeasuredRep[];
  checks: MeasuredCheck[];
  /** What matters in this lift and was not judged at all, such as "bracing". */
  notAssessed: string[];
  /** Set when the movement is plainly another lift than the one chosen. */
  looksLike: LiftType | null;
  /** From the fastest rep to the last, in percent. */
  speedLossPct: number | null;
}

/** A place in the upright picture, as fractions of its width and height. */
export type FramePoint = [x: number, y: number];

/** What the replay draws over the video. Stored as a JSON media file, apart from the record. */
export interface Replay {
  width: number;
  height: number;
  /** Frames per second of the playback copy. */
  fps: number;
  /** In time order and unevenly spaced. Joints follow `JOINTS`; a hidden one is `null`. */
  poses: { atSec: number; joints: (FramePoint | null)[] }[];
  barPath: { atSec: number; at: FramePoint }[] | null;
}
