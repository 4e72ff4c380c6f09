import { elbowAngleInPull } from '../readings/arms';
import { dipOnWayUp, pullBarDrift } from '../readings/bar';
import { bodyAngleAtTop } from '../readings/legs';
import { backBowInPull, hipsAheadOfShoulders, leanBackAtTop } from '../readings/trunk';
import { BELT, consistency, drill, evenHands } from './common';
import { ANY_VIEW, SIDE_ON, SIDE_OR_ANGLED, type Rubric } from './rubric';

// Not faults: sumo, high or low hips at the start, a slow pull, a fast lowering, a Romanian.
export const deadlift: Rubric = {
  checks: [
    {
      id: 'back-rounding',
      title: 'Back outline',
      views: SIDE_ON,
      joints: ['shoulder', 'hip'],
      figure: 'Bow in the outline of the back',
      unit: 'cm',
      read: backBowInPull,
      limit: 4,
      major: 7,
      weight: 30,
      unseen: {
        finding: 'The outline of your back did not stand out from the background.',
        howToFilm:
          'Film from the side against a plain wall, in a fitted top of a different colour.',
      },
      notAssessedAs: 'back rounding',
      good: 'The outline of your back showed no marked rounding. An outline cannot show the spine itself.',
      fault: 'Your back was plainly rounded as the bar left the floor',
      why: 'Some strong lifters round the upper back on purpose, but an outline cannot tell that from a lower back giving way.',
      fix: {
        beginner:
          'Go lighter or raise the bar on blocks, and lift your chest until your back is long before you pull.',
        intermediate:
          'Brace and set your back against the bar, and end the set when it starts to give.',
        advanced:
          'Check in the replay that the curve sits high and does not grow once the bar moves.',
      },
      cue: 'Long back, proud chest',
      correctives: [
        drill(
          'Romanian Deadlift',
          3,
          '8',
          'Teaches you to bend at the hips with the back held still.',
        ),
        drill('Back Extension', 3, '12', 'Strengthens the muscles that hold the back in place.'),
      ],
      gear: BELT,
      risk: {
        level: 'high',
        concern:
          'If the rounding is in the lower back, it shifts load from muscle to discs and ligaments.',
      },
    },
    {
      id: 'hips-first',
      title: 'Hips and chest together',
      views: ANY_VIEW,
      joints: ['shoulder', 'hip'],
      figure: 'Hips rising ahead of the shoulders',
      unit: 'cm',
      read: hipsAheadOfShoulders,
      limit: 9,
      major: 18,
      weight: 32,
      good: 'Your hips and chest left the floor together.',
      fault: 'Your hips shot up ahead of your chest',
      why: 'Your legs straighten before the bar has moved far, which leaves the lift to your back.',
      fix: {
        beginner:
          'Push the floor away with your legs, and keep your chest up as the bar leaves it.',
        intermediate:
          'Pull the slack out first, and start with your hips where they end up anyway.',
        advanced:
          'Wedge in harder, and be patient off the floor to hold your back angle to the knee.',
      },
      cue: 'Push the floor away',
      correctives: [
        drill(
          'Paused Deadlift',
          3,
          '3',
          'A pause just off the floor makes you hold your back angle.',
        ),
        drill('Front Squat', 3, '5', 'Builds the leg strength that starts the pull.'),
      ],
      gear: BELT,
      risk: {
        level: 'high',
        concern: 'Pulling with the legs already straight puts more of the load on the lower back.',
      },
    },
    {
      id: 'bar-close',
      title: 'Bar stays close',
      views: SIDE_ON,
      joints: ['wrist', 'ankle'],
      figure: 'Bar ahead of where it finishes',
      unit: 'cm',
      read: pullBarDrift,
      limit: 12,
      major: 23,
      weight: 32,
      good: 'The bar stayed close to your legs.',
      fault: 'The bar was out in front of your legs',
      why: 'The further out the bar is, the heavier it is for your back.',
      fix: {
        beginner: 'Start with the bar over your shoelaces, and slide it up your legs.',
        intermediate: 'Squeeze your armpits shut to sweep the bar into you.',
        advanced:
          'Set your lats before the wedge, and check that your shins do not roll the bar away.',
      },
      cue: 'Drag the bar up your legs',
      correctives: [
        drill('Romanian Deadlift', 3, '8', 'Teaches you to keep the bar on your legs.'),
        drill('Straight-Arm Pulldown', 3, '12', 'Trains the muscles that hold the bar in.'),
      ],
      gear: {
        item: 'Long socks',
        reason: 'Let you keep the bar on your shins without scraping them.',
      },
      risk: {
        level: 'high',
        concern: 'A bar away from the legs multiplies the load on the lower back.',
      },
    },
    {
      id: 'straight-arms',
      title: 'Straight arms',
      views: ANY_VIEW,
      joints: ['shoulder', 'elbow', 'wrist'],
      figure: 'Elbow angle in the pull',
      unit: '°',
      read: elbowAngleInPull,
      limit: 155,
      major: 130,
      weight: 28,
      good: 'Your arms stayed long.',
      fault: 'You pulled with bent arms',
      why: 'The arms cannot lift what the legs can, so the weight snaps them straight.',
      fix: {
        beginner: 'Think of your arms as ropes and your hands as hooks.',
        intermediate: 'Tense your triceps, and take the slack out instead of yanking.',
        advanced: 'Reach long before the wedge, above all on the underhand side.',
      },
      cue: 'Arms long, like ropes',
      correctives: [drill('Tempo Deadlift', 3, '3–5', 'A slow start leaves no room for a yank.')],
      gear: {
        item: 'Chalk or lifting straps',
        reason: 'A sure grip takes away the urge to pull with the arms.',
      },
      risk: {
        level: 'high',
        concern: 'A bent elbow under a heavy pull strains the biceps tendon.',
      },
    },
    {
      id: 'lockout',
      title: 'Lockout',
      views: SIDE_OR_ANGLED,
      joints: ['shoulder', 'knee', 'ankle'],
      figure: 'Body angle at the top (180° is straight)',
      unit: '°',
      read: bodyAngleAtTop,
      limit: 153,
      major: 132,
      weight: 28,
      good: 'You finished standing tall.',
      fault: 'You stopped short of standing tall',
      why: 'The last part of the pull belongs to the glutes, and the lift is not finished without it.',
      fix: {
        beginner: 'Stand all the way up and squeeze your glutes before you lower the bar.',
        intermediate: 'Drive your hips to the bar once it passes your knees.',
        advanced: 'Lock knees and hips together, and hold the last rep of each set.',
      },
      cue: 'Stand tall, hips through',
      correctives: [
        drill('Hip Thrust', 3, '8–10', 'Strengthens the glutes where the pull ends.'),
        drill('Block Pull', 3, '3–5', 'Practises the top half on its own.'),
      ],
    },
    {
      id: 'lean-back',
      title: 'No lean-back',
      views: SIDE_ON,
      joints: ['shoulder', 'knee'],
      figure: 'Lean behind upright at the top',
      unit: '°',
      read: leanBackAtTop,
      limit: 16,
      major: 30,
      weight: 28,
      good: 'You finished upright, without leaning back.',
      fault: 'You leaned back at the top',
      why: 'The lift is over once you are upright. Anything further comes from the lower back.',
      fix: {
        beginner: 'Finish as if standing against a wall.',
        intermediate: 'Finish with your glutes, and keep your ribs down.',
        advanced: 'Think tall instead of back: over-pulling also unlocks the knees.',
      },
      cue: 'Ribs down at the top',
      correctives: [
        drill('Glute Bridge', 3, '12', 'Teaches the hips to finish without the back arching.'),
      ],
      risk: { level: 'moderate', concern: 'Leaning back under load pinches the lower back.' },
    },
    {
      id: 'control',
      title: 'One smooth pull',
      views: ANY_VIEW,
      joints: ['shoulder', 'knee'],
      figure: 'Dip on the way up',
      unit: 'cm',
      read: dipOnWayUp,
      limit: 4,
      major: 10,
      weight: 28,
      good: 'The bar rose in one movement.',
      fault: 'The bar sank before lockout',
      why: 'Hitching the bar up the thighs means that the weight got ahead of your position.',
      fix: {
        beginner: 'Use a weight that you can lift in one smooth movement.',
        intermediate:
          'Keep pushing through the sticking point instead of bending your knees again.',
        advanced: 'A dip is a red light. Hold position off the floor so that the lockout is there.',
      },
      cue: 'One smooth pull',
      correctives: [drill('Block Pull', 3, '3–5', 'Builds strength where the bar stalls.')],
      risk: { level: 'moderate', concern: 'Jerking a stalled bar loads the back suddenly.' },
    },
    evenHands('Level bar', [
      drill('Single-Leg Romanian Deadlift', 3, '8 a side', 'Evens out the two sides.'),
    ]),
    consistency(
      ['shoulder', 'hip'],
      [drill('Tempo Deadlift', 3, '3–5', 'Slow reps from a dead stop repeat the same positions.')],
    ),
  ],
  cues: ['Brace and set your back before each pull', 'Pull the slack out of the bar'],
  notAssessed: ['the position of the spine itself', 'bracing', 'grip'],
};
