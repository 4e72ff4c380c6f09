import { z } from 'zod';
import { daySchema, idSchema, instantSchema, mediaPathSchema, optional } from './fields';
import { LIFT_TYPES, type LiftType, type Measurement } from './measurement';

export type AnalysisStatus = 'uploading' | 'queued' | 'analyzing' | 'done' | 'failed';

export const RISK_LEVELS = ['low', 'moderate', 'high'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const NO_LIFT_DETECTED = 'No lift detected';

/** Names the one corrective or piece of gear in a section that has nothing to recommend. */
export const NONE_NEEDED = 'None needed';

export interface Corrective {
  /** A catalogue exercise, or `NONE_NEEDED` with no sets. */
  name: string;
  sets: number;
  reps: string;
  reason: string;
}

export interface Cue {
  text: string;
  checked: boolean;
  /** The failed check that this cue answers. General cues have none. */
  checkId?: string;
}

/** The sections that the rubric fills. Each has an entry, if only "None seen" with the reason. */
export interface Advice {
  correctives: Corrective[];
  improvements: string[];
  safetyConcerns: string[];
  riskLevel: RiskLevel;
  /** The lifter's own faults come first. */
  cues: Cue[];
  gear: { item: string; reason: string }[];
}

export interface FormAnalysis extends Advice {
  id: string;
  updatedAt: string;
  uid: string;
  createdAt: string;
  /** The lifter's own day when the clip was sent. */
  date: string;
  liftType: LiftType;
  loadKg?: number;
  reps?: number;
  status: AnalysisStatus;
  /** How many times it has been queued again. Work begun for an earlier count is thrown away. */
  retries?: number;
  error?: string;
  /** The clip as uploaded. */
  videoPath: string;
  durationSec: number;
  thumbPath?: string;
  /** The upright H.264 copy. It and the voiceover can arrive shortly after `done`. */
  playbackPath?: string;
  replayPath?: string;
  voiceoverPath?: string;
  /** True while the playback copy or the voiceover is still being made. */
  mediaPending?: boolean;
  score?: number;
  scoreSource?: 'measured' | 'estimated';
  measurement?: Measurement;
  summary: string;
  suggestions: string[];
  /** What the AI saw in the pictures. These are not measurements, and are shown apart. */
  observations: string[];
  voiceoverText: string;
  /** When the lifter last ticked or unticked a cue. */
  cuesTickedAt?: string;
}

export const newAnalysisSchema = z.object({
  id: idSchema,
  videoPath: mediaPathSchema,
  liftType: z.enum(LIFT_TYPES),
  loadKg: optional(z.number().nonnegative().max(10_000)),
  reps: optional(z.int().nonnegative().max(1000)),
  date: optional(daySchema),
});
export type NewAnalysis = z.infer<typeof newAnalysisSchema>;

/** With `liftType`, the stored clip is measured again as that lift. */
export const analysisRetrySchema = z.object({ liftType: optional(z.enum(LIFT_TYPES)) });

/** Cue ticks are all that a client can change in an analysis; its other fields are not read. */
export const cueTicksSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  cues: z.array(z.object({ text: z.string().max(500), checked: z.boolean() })).max(50),
});

export type ScoreBand = 'poor' | 'fair' | 'good' | 'excellent';

export function scoreBand(score: number): ScoreBand {
  if (score >= 90) return 'excellent';
  if (score >= 75) return 'good';
  return score >= 50 ? 'fair' : 'poor';
}

export const clampScore = (score: number) => Math.min(100, Math.max(0, Math.round(score)));
