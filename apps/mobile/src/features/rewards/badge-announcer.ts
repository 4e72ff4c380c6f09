import { BADGE_RULES, listOf, type BadgeCode } from '@midfoot/shared';
import { useEffect } from 'react';
import { toast } from '@/components';
import { haptic } from '@/platform/haptics';
import { cachedValue } from '@/sync';
import { useBadges } from './use-rewards';

const announced = cachedValue<BadgeCode[]>('announced-badges');

/** Tells of each new badge once. Those that an account brings to a new device are no news. */
export function BadgeAnnouncer() {
  const badges = useBadges();
  useEffect(() => {
    const known = announced.get();
    const fresh = badges.map(({ code }) => code).filter((code) => !known?.includes(code));
    if (!known) return announced.set(fresh);
    if (!fresh.length) return;

    announced.set([...known, ...fresh]);
    const titles = listOf(fresh.map((code) => BADGE_RULES[code].title));
    toast(`${fresh.length > 1 ? 'Badges' : 'Badge'} earned: ${titles}`, {
      icon: 'ribbon',
      tone: 'gold',
    });
    haptic('success');
  }, [badges]);
  return null;
}
