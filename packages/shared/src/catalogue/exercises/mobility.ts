import { family } from '../exercise';

export const MOBILITY = [
  ...family(['legs'], {
    band: { 'Lateral Band Walk': ['Band Walk'], 'Banded Squat': [] },
    bodyweight: { 'Cossack Squat': [], Clamshell: [] },
  }),
  ...family(['shoulders'], { band: { 'Band Pull-Apart': [], 'Band External Rotation': [] } }),
  ...family(['back'], { 'pull-up bar': { 'Scapular Pull-Up': [] } }),
  // Drills and stretches add to no group's volume.
  ...family([], {
    bodyweight: {
      'Ankle Rock': ['Knee-to-Wall Ankle Rock'],
      'Hip Hinge Drill': ['Dowel Hip Hinge'],
      'Wall Slide': [],
      'Thoracic Extension': [],
      'Cat-Cow': [],
    },
  }),
  ...family(
    [],
    {
      bodyweight: { Stretching: [], Yoga: [], 'Warm-Up': [], 'Deep Squat Hold': [] },
      'pull-up bar': { 'Dead Hang': [] },
    },
    { loadKind: 'timed' },
  ),
];
