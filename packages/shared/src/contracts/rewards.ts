// These records are derived from the lifter's logs, and never taken from a client.

export interface PersonalRecord {
  id: string;
  updatedAt: string;
  lift: string;
  weightKg: number;
  reps: number;
  est1RM: number;
  date: string;
  workoutId: string;
  /** A baseline from imported history, which earns nothing. */
  imported: boolean;
}

export type PointSource =
  'workout' | 'cardio' | 'formCheck' | 'bodyEntry' | 'goal' | 'personalRecord';

export interface PointEvent {
  id: string;
  updatedAt: string;
  source: PointSource;
  reason: string;
  points: number;
  at: string;
  date: string;
}

export const BADGE_CODES = [
  'first-form-check',
  'ten-workouts',
  'first-pr',
  'seven-day-streak',
  'score-90',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

/** An earned badge. Its id is its code. */
export interface Badge {
  id: string;
  updatedAt: string;
  code: BadgeCode;
  earnedAt: string;
}
