import { SINGLETON_ID, type Preferences, type Units } from '@midfoot/shared';
import { useAccountData } from './account-data';
import { getRecord, getRecords, saveRecord } from './records';

export const getProfile = () => getRecord('profile', SINGLETON_ID) ?? getRecords('profile')[0];

export const useProfile = () => useAccountData(getProfile);

export const getUnits = (): Units => getProfile()?.units ?? 'kg';

export const useUnits = () => useAccountData(getUnits);

type Choices = Omit<Preferences, 'id' | 'updatedAt'>;
const NO_CHOICES: Choices = {};

export const getPreferences = (): Choices => getRecord('preferences', SINGLETON_ID) ?? NO_CHOICES;

export const usePreferences = () => useAccountData(getPreferences);

export const savePreferences = (changes: Choices) =>
  saveRecord('preferences', { ...getPreferences(), ...changes, id: SINGLETON_ID });
