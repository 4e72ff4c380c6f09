import type { CardioType } from '@midfoot/shared';
import type { IconName } from '@/components';

export const CARDIO_KINDS: Record<CardioType, { title: string; icon: IconName }> = {
  run: { title: 'Run', icon: 'footsteps-outline' },
  bike: { title: 'Bike', icon: 'bicycle-outline' },
  row: { title: 'Row', icon: 'boat-outline' },
  walk: { title: 'Walk', icon: 'walk-outline' },
  other: { title: 'Cardio', icon: 'pulse-outline' },
};
