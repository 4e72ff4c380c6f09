export interface Prescription {
  name: string;
  sets: number;
  reps: number;
  /** The lifter's 1RM on the first day; 0 for a bodyweight exercise. */
  firstMaxKg: number;
}

export interface ProgrammeDay {
  weekday: number;
  label: string;
  /** The main lift comes first. */
  exercises: Prescription[];
}

const lift = (name: string, sets: number, reps: number, firstMaxKg: number): Prescription => ({
  name,
  sets,
  reps,
  firstMaxKg,
});

export const PROGRAMME: ProgrammeDay[] = [
  {
    weekday: 1,
    label: 'Upper',
    exercises: [
      lift('Bench Press', 4, 5, 80),
      lift('Barbell Row', 4, 8, 72),
      lift('Incline Dumbbell Bench Press', 3, 10, 30),
      lift('Lateral Raise', 4, 15, 12),
      lift('Barbell Curl', 4, 10, 36),
      lift('Skull Crusher', 3, 10, 34),
    ],
  },
  {
    weekday: 2,
    label: 'Lower',
    exercises: [
      lift('Squat', 4, 5, 105),
      lift('Romanian Deadlift', 3, 8, 98),
      lift('Leg Press', 2, 10, 190),
      lift('Standing Calf Raise', 2, 15, 80),
      lift('Hanging Leg Raise', 4, 12, 0),
      lift('Cable Crunch', 3, 15, 48),
    ],
  },
  {
    weekday: 4,
    label: 'Push',
    exercises: [
      lift('Overhead Press', 4, 5, 50),
      lift('Dumbbell Bench Press', 4, 8, 34),
      lift('Cable Fly', 3, 15, 22),
      lift('Lateral Raise', 3, 15, 12),
      lift('Triceps Pushdown', 4, 12, 36),
    ],
  },
  {
    weekday: 5,
    label: 'Pull',
    exercises: [
      lift('Deadlift', 3, 4, 135),
      lift('Pull-Up', 4, 8, 0),
      lift('Seated Cable Row', 4, 10, 70),
      lift('Face Pull', 3, 15, 30),
      lift('Hammer Curl', 4, 10, 18),
    ],
  },
  {
    weekday: 6,
    label: 'Full body',
    exercises: [
      lift('Front Squat', 3, 5, 80),
      lift('Close-Grip Bench Press', 3, 8, 72),
      lift('Lat Pulldown', 3, 10, 68),
      lift('Lying Leg Curl', 2, 15, 48),
      lift('Ab Wheel', 3, 10, 0),
    ],
  },
];
