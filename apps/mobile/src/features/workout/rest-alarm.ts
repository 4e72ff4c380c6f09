import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptic } from '@/platform/haptics';
import { stopRest, useRest } from './rest';

const REST_OVER_SHOWS_MS = 60_000;

export function RestAlarm() {
  const endsAtMs = useRest()?.endsAtMs;
  useEffect(() => {
    if (endsAtMs === undefined) return;
    const leftMs = endsAtMs - Date.now();
    const ring = () => {
      haptic('timeUp');
      AccessibilityInfo.announceForAccessibility('Rest is over');
    };
    const alarm = leftMs > 0 ? setTimeout(ring, leftMs) : undefined;
    const tidying = setTimeout(stopRest, leftMs + REST_OVER_SHOWS_MS);
    return () => {
      clearTimeout(alarm);
      clearTimeout(tidying);
    };
  }, [endsAtMs]);
  return null;
}
