import type { CameraView, Corrective, Level, RiskLevel } from '@midfoot/shared';
import type { Part } from '../body/pose';
import type { Reader } from '../readings/reading';

export const ANY_VIEW = ['side', 'oblique', 'front', 'rear'] as const;
export const SIDE_ON = ['side'] as const;
export const SIDE_OR_ANGLED = ['side', 'oblique'] as const;
export const SQUARE_ON = ['front', 'rear'] as const;

export interface Gear {
  item: string;
  reason: string;
  /** Pointless without a weight. */
  needsLoad?: boolean;
}

export interface Check {
  id: string;
  title: string;
  views: readonly CameraView[];
  /** What has to be in sight, and what the replay highlights. */
  joints: Part[];

  /** What is measured on each rep, as the lifter reads it. */
  figure: string;
  unit: '°' | 'cm' | '%' | 's';
  read: Reader;
  /** The last value that passes. The penalty grows smoothly from here to `major`. */
  limit: number;
  major: number;
  /** How much more is forgiven from views that distort the figure. */
  leeway?: Partial<Record<CameraView, number>>;
  /** The model's confidence in those joints from which a fault counts in full, if not the usual. */
  sureFrom?: number;
  /** Points lost when every rep is at `major`. A check worth 25 or less is never called major. */
  weight: number;
  /** False for a style of the lift in which this is no fault. */
  appliesTo?: (set: Parameters<Reader>[1]) => boolean;
  /** Why it may go unseen and what to do then, where that is not a hidden joint. */
  unseen?: { finding: string; howToFilm: string };
  /** For a fault that lifters fear: its name in the list of what was not assessed, when unseen. */
  notAssessedAs?: string;

  /** The finding when it passes. */
  good: string;
  /** The finding when it fails, to be followed by "on reps 2 and 3". */
  fault: string;
  why: string;
  fix: Record<Level, string>;
  cue: string;
  correctives: Corrective[];
  gear?: Gear;
  /** The risk of a major fault. A minor one is a level lower. */
  risk?: { level: RiskLevel; concern: string };
}

export interface Rubric {
  checks: Check[];
  /** Cues for what no camera sees. */
  cues: string[];
  notAssessed: string[];
}
