const HINTS = new Map(
  Object.entries({
    'Ankle Rock': 'Knee over the toes, heel down. Both sides.',
    'Arm Circle': 'Small to large, forwards and then back.',
    'Band External Rotation': 'Elbows at your sides; turn the hands out.',
    'Band Pull-Apart': 'Straight arms; squeeze the shoulder blades.',
    'Bird Dog': 'Reach opposite arm and leg, hips level.',
    'Bodyweight Squat': 'Your squat stance, slow and to full depth.',
    'Cat-Cow': 'On all fours, round and arch slowly.',
    'Dead Bug': 'On your back, lower opposite arm and leg.',
    'Deep Squat Hold': 'Sit low and press the knees out.',
    'Empty-Bar Bench Press': 'Your full set-up, then smooth reps.',
    'Empty-Bar Press': 'Ribs down; finish with the bar overhead.',
    'Empty-Bar Row': 'Hold the hinge; pull to the lower ribs.',
    'Empty-Bar Squat': 'Brace as you would for a heavy set.',
    'Glute Bridge': 'Drive through the heels; pause at the top.',
    'Hip Hinge Drill': 'Soft knees, hips back, a long spine.',
    'Jumping Jack': 'An easy pace, just to get warm.',
    'Leg Swing': 'Front to back, then across. Both legs.',
    'Light Deadlift': 'A light bar, kept close. Reset each rep.',
    'March in Place': 'Knees high, arms swinging.',
    'Push-Up': 'Easy reps, well short of tiring.',
    'Thoracic Extension': 'Arch the upper back over a bench or roller.',
    'Wall Slide': 'Back to the wall; slide the arms up it.',
  }),
);

/** How to do a step of the standard routines. */
export const hintFor = (stepName: string) => HINTS.get(stepName);
