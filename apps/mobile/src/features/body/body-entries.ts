import { byDate, STARTING_WEIGHT_ID, withStartingWeight, type BodyEntry } from '@midfoot/shared';
import { toastUndo } from '@/components';
import {
  deleteRecord,
  derivedValue,
  getProfile,
  getRecords,
  saveRecord,
  useAccountData,
  type Unstamped,
} from '@/sync';

// The weight given at onboarding lives in the profile, and is shown and edited as an entry.

const getBodyEntries = derivedValue(
  () => {
    // Not the whole profile, which is replaced whenever its points change.
    const { bodyWeight, bodyWeightOn, createdAt } = getProfile() ?? {};
    return { entries: getRecords('bodyEntry'), bodyWeight, bodyWeightOn, createdAt };
  },
  ({ entries, ...profile }) =>
    [...withStartingWeight(entries, profile)].sort((a, b) => byDate(b, a)),
);

/** Newest first. */
export const useBodyEntries = () => useAccountData(getBodyEntries);

function setStartingWeight(bodyWeight?: number, bodyWeightOn?: string) {
  const profile = getProfile();
  if (profile) saveRecord('profile', { ...profile, bodyWeight, bodyWeightOn });
}

export function saveBodyEntry(entry: Unstamped<'bodyEntry'>): void {
  if (entry.id === STARTING_WEIGHT_ID) setStartingWeight(entry.weightKg, entry.date);
  else saveRecord('bodyEntry', entry);
}

export function deleteBodyEntry(entry: BodyEntry): void {
  if (entry.id === STARTING_WEIGHT_ID) setStartingWeight();
  else deleteRecord('bodyEntry', entry.id);
  toastUndo('Entry deleted', () => saveBodyEntry(entry));
}
