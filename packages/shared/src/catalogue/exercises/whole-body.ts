import { family } from '../exercise';

export const WHOLE_BODY = [
  ...family(['legs', 'back'], {
    barbell: {
      Clean: ['Squat Clean'],
      'Power Clean': [],
      'Hang Clean': ['Hang Squat Clean'],
      'Hang Power Clean': [],
      'Clean Pull': [],
      'Snatch Pull': [],
      'Sumo Deadlift High Pull': ['SDHP'],
    },
    kettlebell: {
      'Kettlebell Swing': ['Russian Kettlebell Swing'],
      'Single-Arm Kettlebell Swing': [],
      'Kettlebell Clean': [],
    },
  }),
  ...family(['legs', 'back', 'shoulders'], {
    barbell: {
      Snatch: ['Squat Snatch'],
      'Power Snatch': [],
      'Hang Snatch': [],
      'Clean and Jerk': ['C&J'],
      'Clean and Press': [],
    },
    dumbbell: { 'Dumbbell Snatch': [] },
    kettlebell: { 'Kettlebell Snatch': [] },
  }),
  ...family(['legs', 'shoulders'], {
    barbell: {
      Thruster: [],
      'Overhead Squat': ['OHS'],
      'Push Jerk': ['Power Jerk'],
      'Split Jerk': [],
    },
    dumbbell: { 'Dumbbell Thruster': [] },
    other: { 'Wall Ball': ['Wall Ball Shot'] },
  }),
  ...family(['shoulders', 'core'], {
    kettlebell: { 'Turkish Get-Up': ['TGU'], 'Kettlebell Windmill': [] },
  }),
  ...family(['back', 'core'], {
    dumbbell: { "Farmer's Carry": ["Farmer's Walk"] },
    other: { 'Ball Slam': ['Medicine Ball Slam'] },
  }),
  ...family(['back', 'triceps'], { 'pull-up bar': { 'Muscle-Up': ['Bar Muscle-Up'] } }),
  ...family(['legs'], {
    bodyweight: { Burpee: [], 'Box Jump': [], 'Jump Squat': [], 'Jumping Jack': [] },
    other: { 'Sled Push': ['Prowler Push'] },
  }),
];
