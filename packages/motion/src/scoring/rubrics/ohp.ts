import { armLeanAtTop, elbowHeightAtBottom } from '../readings/arms';
import { pressBarDrift } from '../readings/bar';
import { leanBackInPress } from '../readings/trunk';
import { BELT, consistency, control, drill, elbowLockout, evenHands } from './common';
import { ANY_VIEW, SIDE_ON, type Rubric } from './rubric';

// Not faults: leg drive, a small layback, pressing seated or with dumbbells.
export const ohp: Rubric = {
  checks: [
    elbowLockout([
      drill('Overhead Cable Triceps Extension', 3, '10–12', 'Strengthens the triceps overhead.'),
    ]),
    {
      id: 'depth',
      title: 'Full range',
      views: ANY_VIEW,
      joints: ['shoulder', 'elbow'],
      figure: 'Elbows above the shoulders at the bottom',
      unit: 'cm',
      read: elbowHeightAtBottom,
      limit: 0,
      major: 12,
      weight: 28,
      good: 'You pressed from the shoulders.',
      fault: 'You started from above your head',
      why: 'The shoulders do most of their work in the bottom half of the press.',
      fix: {
        beginner: 'Bring the weight down to your chin on every rep.',
        intermediate: 'Go lighter, and start each rep from your collarbones.',
        advanced: 'Press from a dead stop on the shoulders for a few weeks.',
      },
      cue: 'Down to the chin or lower',
      correctives: [drill('Paused Overhead Press', 3, '5', 'Builds strength off the shoulders.')],
    },
    {
      id: 'finish',
      title: 'Finish overhead',
      views: SIDE_ON,
      joints: ['shoulder', 'elbow'],
      figure: 'Arm lean forwards at the top',
      unit: '°',
      read: armLeanAtTop,
      sureFrom: 0.55,
      limit: 15,
      major: 31,
      weight: 28,
      good: 'You finished with the weight over your shoulders.',
      fault: 'Your arms did not finish straight overhead',
      why: 'Stacked over the shoulders, the weight rests on bone. In front, it hangs on muscle.',
      fix: {
        beginner: 'Finish with your arms beside your ears.',
        intermediate: 'Bring your head and chest through once the bar passes your forehead.',
        advanced:
          'Shrug into the lockout, and work on your upper back if the position is not there.',
      },
      cue: 'Head through, arms by your ears',
      correctives: [
        drill('Wall Slide', 2, '10', 'Opens up the overhead position.'),
        drill('Thoracic Extension', 2, '8', 'A freer upper back lets the arms go straight up.'),
      ],
      risk: {
        level: 'moderate',
        concern: 'A weight held in front of the head strains the shoulders and lower back.',
      },
    },
    {
      id: 'lean-back',
      title: 'Upright trunk',
      views: SIDE_ON,
      joints: ['shoulder', 'hip'],
      figure: 'Lean behind upright',
      unit: '°',
      read: leanBackInPress,
      limit: 18,
      major: 32,
      weight: 32,
      good: 'You stayed tall under the weight.',
      fault: 'You leaned far back',
      why: 'That turns the lift into an incline press with only your spine for a bench.',
      fix: {
        beginner: 'Squeeze your glutes and stomach, and go lighter if you still lean.',
        intermediate: 'Keep your ribs down, and end the set when the lean starts to grow.',
        advanced: 'Keep any layback brief and from the hips, then get back under the bar.',
      },
      cue: 'Glutes tight, ribs down',
      correctives: [
        drill('Z Press', 3, '6–8', 'Seated on the floor, you cannot lean back.'),
        drill('Dead Bug', 3, '8 a side', 'Teaches the ribs to stay down as the arms go overhead.'),
      ],
      gear: BELT,
      risk: {
        level: 'high',
        concern: 'A deep lean with a weight overhead compresses the lower back.',
      },
    },
    {
      id: 'bar-close',
      title: 'Bar stays close',
      views: SIDE_ON,
      joints: ['wrist', 'ankle'],
      figure: 'Forward swing of the bar',
      unit: 'cm',
      read: pressBarDrift,
      limit: 10,
      major: 21,
      weight: 28,
      good: 'The bar went up close to your face.',
      fault: 'The bar looped out in front',
      why: 'A bar that goes round the head is furthest away just where the press is hardest.',
      fix: {
        beginner: 'Pull your chin back, and press straight up past your nose.',
        intermediate: 'Start with your elbows just ahead of the bar, and aim it slightly back.',
        advanced: 'Keep your forearms vertical off the shoulders, and move yourself round the bar.',
      },
      cue: 'Chin back, bar straight up',
      correctives: [drill('Paused Overhead Press', 3, '5', 'A dead stop lets you aim each rep.')],
    },
    evenHands('Even press', [
      drill('Dumbbell Shoulder Press', 3, '8–10', 'Each arm has to lift its own weight.'),
    ]),
    control(
      ['elbow', 'wrist'],
      [drill('Seated Dumbbell Press', 3, '8', 'Take three seconds to lower each rep.')],
    ),
    consistency(
      ['elbow', 'wrist'],
      [drill('Paused Overhead Press', 3, '5', 'A pause at each end fixes the range.')],
    ),
  ],
  cues: ['Big breath and brace before each rep', 'Wrists straight, bar on the heel of the hand'],
  notAssessed: ['lower-back arch', 'bracing', 'grip and wrist bend'],
};
