import type { IconName } from '@/components';

export interface Destination {
  href: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Destination[] = [
  { href: '/', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { href: '/form-check', label: 'Form Check', icon: 'videocam-outline', activeIcon: 'videocam' },
  { href: '/train', label: 'Train', icon: 'barbell-outline', activeIcon: 'barbell' },
  { href: '/progress', label: 'Progress', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  { href: '/community', label: 'Community', icon: 'people-outline', activeIcon: 'people' },
];

/** What the side rail has room for beside the tabs. */
export const SHORTCUTS: Destination[] = [
  { href: '/calendar', label: 'Calendar', icon: 'calendar-outline', activeIcon: 'calendar' },
  { href: '/rewards', label: 'Rewards', icon: 'trophy-outline', activeIcon: 'trophy' },
  { href: '/report', label: 'Report', icon: 'book-outline', activeIcon: 'book' },
  {
    href: '/plates',
    label: 'Plate calculator',
    icon: 'calculator-outline',
    activeIcon: 'calculator',
  },
  { href: '/settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];
