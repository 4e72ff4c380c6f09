import { router } from 'expo-router';
import { create } from 'zustand';

export interface PickRequest {
  /** One tap picks, where otherwise several can be ticked. */
  single?: boolean;
  onPick: (names: string[]) => void;
}

export const usePickRequest = create<{ request?: PickRequest }>(() => ({}));

/** Opens the exercise picker over the current screen. */
export function pickExercises(request: PickRequest): void {
  usePickRequest.setState({ request });
  router.push('/exercises');
}
