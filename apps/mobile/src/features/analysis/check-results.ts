import type { CheckResult } from '@midfoot/shared';
import type { IconName } from '@/components';
import type { StateTone } from '@/theme';

export const RESULTS = {
  pass: { label: 'Passed', tone: 'good', icon: 'checkmark-circle' },
  minor: { label: 'Minor', tone: 'caution', icon: 'alert-circle' },
  major: { label: 'Major', tone: 'bad', icon: 'warning' },
  'not-seen': { label: 'Not seen', tone: undefined, icon: 'eye-off-outline' },
} satisfies Record<CheckResult, { label: string; tone?: StateTone; icon: IconName }>;
