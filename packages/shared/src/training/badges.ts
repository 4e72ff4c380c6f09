import {
  BADGE_CODES,
  type Badge,
  type BadgeCode,
  type PointEvent,
  type PointSource,
} from '../contracts';
import { chronologically } from '../dates';
import type { AnalysisDigest } from './points';
import { currentStreak, firstStreakOf } from './streaks';

/** Badges go by point events, so whatever earns no points earns no badge. */
interface BadgeFacts {
  pointEvents: readonly PointEvent[];
  analyses?: readonly AnalysisDigest[];
}

interface BadgeRule {
  title: string;
  howToEarn: string;
  target: number;
  reached(facts: BadgeFacts, today: string): number;
  earnedAt(facts: BadgeFacts): string | undefined;
}

function counting(source: PointSource, target: number) {
  const eventsIn = (facts: BadgeFacts) =>
    facts.pointEvents.filter((event) => event.source === source);
  return {
    target,
    reached: (facts: BadgeFacts) => eventsIn(facts).length,
    earnedAt: (facts: BadgeFacts) => eventsIn(facts)[target - 1]?.at,
  };
}

const STREAK_DAYS = 7;
const HIGH_SCORE = 90;

const finalScore = ({ status, score = 0 }: AnalysisDigest) => (status === 'done' ? score : 0);

export const BADGE_RULES: Record<BadgeCode, BadgeRule> = {
  'first-form-check': {
    title: 'First form check',
    howToEarn: 'Film a lift and get its score.',
    ...counting('formCheck', 1),
  },
  'ten-workouts': {
    title: '10 workouts',
    howToEarn: 'Log ten workouts.',
    ...counting('workout', 10),
  },
  'first-pr': {
    title: 'First PR',
    howToEarn: 'Set a record on any lift.',
    ...counting('personalRecord', 1),
  },
  'seven-day-streak': {
    title: '7-day streak',
    howToEarn: 'Log training or a body entry 7 days in a row.',
    target: STREAK_DAYS,
    reached: ({ pointEvents }, today) => currentStreak(pointEvents, today),
    earnedAt: ({ pointEvents }) => firstStreakOf(STREAK_DAYS, pointEvents)?.at,
  },
  'score-90': {
    title: 'Score of 90',
    howToEarn: 'Reach 90 in a form check.',
    target: HIGH_SCORE,
    reached: ({ analyses = [] }) =>
      analyses.reduce((best, analysis) => Math.max(best, finalScore(analysis)), 0),
    earnedAt: ({ analyses = [] }) =>
      analyses
        .filter((analysis) => finalScore(analysis) >= HIGH_SCORE)
        .map((analysis) => analysis.createdAt)
        .sort(chronologically)[0],
  },
};

/** The earned badges. Those in `alreadyEarned` stay as they are, whatever became of their cause. */
export function deriveBadges(facts: BadgeFacts, alreadyEarned: readonly Badge[] = []): Badge[] {
  return BADGE_CODES.flatMap((code) => {
    const kept = alreadyEarned.find((badge) => badge.code === code);
    if (kept) return kept;
    const earnedAt = BADGE_RULES[code].earnedAt(facts);
    return earnedAt ? { id: code, updatedAt: earnedAt, code, earnedAt } : [];
  });
}

export interface BadgeStanding extends Pick<BadgeRule, 'title' | 'howToEarn' | 'target'> {
  code: BadgeCode;
  /** From 0 to `target`. */
  reached: number;
  /** The lifter's own day. Missing while the badge is locked. */
  earnedOn?: string;
}

/** All five badges, earned or locked, with the progress toward each. */
export function badgeStandings(
  facts: BadgeFacts,
  earned: readonly Badge[],
  today: string,
): BadgeStanding[] {
  const dayAt = (instant: string) =>
    facts.pointEvents.find((event) => event.at === instant)?.date ?? instant.slice(0, 10);

  return BADGE_CODES.map((code) => {
    const rule = BADGE_RULES[code];
    const { title, howToEarn, target } = rule;
    const badge = earned.find((candidate) => candidate.code === code);
    const reached = badge ? target : Math.min(target, rule.reached(facts, today));
    return { code, title, howToEarn, target, reached, earnedOn: badge && dayAt(badge.earnedAt) };
  });
}
