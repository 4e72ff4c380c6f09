import type {
  Advice,
  ChatMessage,
  Equipment,
  Level,
  LiftType,
  LoadKind,
  Measurement,
  MeasurementChange,
  MuscleGroup,
  PhotoPose,
  PlanPreview,
  Units,
} from '@midfoot/shared';

// All that the AI is ever told. No brief has a place for a name, an email, an id or a path.

/** A JPEG without metadata. */
export type Picture = Uint8Array;

export interface Lifter {
  level: Level;
  units: Units;
  disciplines: string[];
  goals: string[];
}

/** An account has no profile until its onboarding. */
export function lifterOf(profile: Partial<Lifter> = {}): Lifter {
  const { level = 'beginner', units = 'kg', disciplines = [], goals = [] } = profile;
  return { level, units, disciplines, goals };
}

export interface MeasuredLift extends Advice {
  liftType: LiftType;
  loadKg?: number;
  /** As the lifter entered it. */
  reps?: number;
  measurement: Measurement;
}

export interface ScoredLift extends MeasuredLift {
  score: number;
  scoreSource: 'measured' | 'estimated';
  summary: string;
  observations: string[];
}

export interface LiftBrief {
  lifter: Lifter;
  lift: MeasuredLift;
  keyFrames: Picture[];
}

export interface ChatBrief {
  lifter: Lifter;
  lift: ScoredLift;
  /** Earlier checks of the same lift, newest first, each with what has changed since. */
  earlier: { daysBefore: number; lift: ScoredLift; change: MeasurementChange }[];
  thread: Pick<ChatMessage, 'role' | 'text'>[];
  question: string;
}

export interface VideoPair {
  kind: 'video';
  lifter: Lifter;
  before: ScoredLift;
  after: ScoredLift;
  daysApart: number;
  /** `null` for two different lifts, whose checks do not correspond. */
  change: MeasurementChange | null;
}

export interface BodyPhoto {
  picture: Picture;
  pose: PhotoPose;
  bodyWeightKg?: number;
}

export interface PhotoPair {
  kind: 'photo';
  lifter: Lifter;
  before: BodyPhoto;
  after: BodyPhoto;
  daysApart: number;
}

export interface AllowedExercise {
  name: string;
  muscleGroups: readonly MuscleGroup[];
  equipment: Equipment;
  loadKind: LoadKind;
}

export type PlanDraft = Pick<PlanPreview, 'days' | 'rationale'>;

export interface PlanBrief {
  lifter: Lifter;
  goal: string;
  daysPerWeek: number;
  /** The catalogue, cut down to the lifter's equipment. */
  exercises: AllowedExercise[];
  /** The best recent set of each lift that they do most. */
  recentLifts: { name: string; weightKg: number; reps: number }[];
  neglectedGroups: MuscleGroup[];
  recurringFaults: { liftType: LiftType; title: string; correctives: string[] }[];
  /** On the second ask: the first answer, and why it could not be used. */
  rejected?: { draft: PlanDraft; problems: string[] };
}
