import { deriveBadges, derivePersonalRecords, derivePointEvents } from '@midfoot/shared';
import { derivedValue, getRecords, useAccountData } from '@/sync';

// Derived here by the server's own rules, so that they show at once and offline.

export const getPersonalRecords = derivedValue(
  () => ({ workouts: getRecords('workout'), custom: getRecords('customExercise') }),
  ({ workouts, custom }) => derivePersonalRecords(workouts, custom),
);

export const getPointEvents = derivedValue(
  () => ({
    personalRecords: getPersonalRecords(),
    workouts: getRecords('workout'),
    cardio: getRecords('cardioEntry'),
    bodyEntries: getRecords('bodyEntry'),
    goals: getRecords('goal'),
    analyses: getRecords('formAnalysis'),
  }),
  ({ personalRecords, ...sources }) => derivePointEvents(sources, personalRecords),
);

const getBadges = derivedValue(
  () => ({
    pointEvents: getPointEvents(),
    analyses: getRecords('formAnalysis'),
    stored: getRecords('badge'),
  }),
  ({ stored, ...facts }) => deriveBadges(facts, stored),
);

/** From the earliest, with the baselines from imported history. */
export const usePersonalRecords = () => useAccountData(getPersonalRecords);

/** From the earliest. */
export const usePointEvents = () => useAccountData(getPointEvents);

export const useBadges = () => useAccountData(getBadges);
