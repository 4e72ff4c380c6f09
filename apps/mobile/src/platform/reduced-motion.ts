import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>(() => false);

const update = (reduced: boolean) => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);
