import { elbowAngleAtBottom, elbowShortOfTrunk } from '../readings/arms';
import { kneeExtensionInPull } from '../readings/legs';
import { trunkRiseInPull, trunkRiseSinceFirstRep, usualHinge } from '../readings/trunk';
import { consistency, control, drill, evenHands, NEEDS_TWO_REPS } from './common';
import { ANY_VIEW, SIDE_ON, SIDE_OR_ANGLED, type Rubric } from './rubric';

/** From this lean the row is a Pendlay, whose bar is meant to drop to the floor. */
const PENDLAY_DEGREES = 76;

// Not faults: any trunk angle that is held, from a level Pendlay to an upright Yates row.
export const row: Rubric = {
  checks: [
    {
      id: 'trunk-swing',
      title: 'Still trunk',
      views: ANY_VIEW,
      joints: ['shoulder', 'hip'],
      figure: 'Trunk rise during the pull',
      unit: '°',
      read: trunkRiseInPull,
      limit: 15,
      major: 32,
      leeway: { oblique: 3, front: 3, rear: 3 },
      weight: 32,
      good: 'Your trunk stayed still while your arms pulled.',
      fault: 'You heaved the weight up with your trunk',
      why: 'The swing does the work that your upper back was meant to do.',
      fix: {
        beginner: 'Go lighter, and keep your chest pointing at the same spot on the floor.',
        intermediate: 'Use a weight that you can hold against your body for a second.',
        advanced: 'Keep your main sets strict, and save any swing for the last rep or two.',
      },
      cue: 'Trunk still, elbows back',
      correctives: [
        drill('Chest-Supported Dumbbell Row', 3, '10', 'The bench takes the swing away.'),
      ],
      risk: {
        level: 'high',
        concern: 'Jerking a weight from a bent-over position loads the lower back suddenly.',
      },
    },
    {
      id: 'hinge-held',
      title: 'Hinge held',
      views: ANY_VIEW,
      joints: ['shoulder', 'hip'],
      figure: 'Trunk rise since the first rep',
      unit: '°',
      read: trunkRiseSinceFirstRep,
      limit: 14,
      major: 28,
      leeway: { oblique: 3, front: 3, rear: 3 },
      weight: 28,
      unseen: NEEDS_TWO_REPS,
      good: 'You held your hinge through the set.',
      fault: 'You had crept upright',
      why: 'As you stand up, the row turns into a shrug.',
      fix: {
        beginner: 'Push your hips back again before each rep.',
        intermediate: 'Keep the stretch in your hamstrings, and end the set when it goes.',
        advanced: 'If your lower back tires first, move some volume to supported rows.',
      },
      cue: 'Hips back for the whole set',
      correctives: [drill('Back Extension', 3, '12', 'Builds the endurance to hold the hinge.')],
    },
    {
      id: 'leg-drive',
      title: 'Quiet legs',
      views: SIDE_OR_ANGLED,
      joints: ['hip', 'knee', 'ankle'],
      figure: 'Knee straightening during the pull',
      unit: '°',
      read: kneeExtensionInPull,
      limit: 20,
      major: 38,
      weight: 28,
      good: 'Your legs stayed quiet.',
      fault: 'You bounced the weight up with your legs',
      why: 'Leg drive carries the bar through the range that your back should be working in.',
      fix: {
        beginner: 'Bend your knees a little, then keep them there.',
        intermediate: 'Start each pull from a standstill, with your shoulder blades.',
        advanced: 'Log cheat rows as their own lift, and keep these strict.',
      },
      cue: 'Knees soft and still',
      correctives: [drill('Seal Row', 3, '8–10', 'Lying down takes the legs out of it.')],
    },
    {
      id: 'full-pull',
      title: 'Full pull',
      views: SIDE_ON,
      joints: ['shoulder', 'elbow', 'hip'],
      figure: 'Elbow short of the line of the trunk',
      unit: 'cm',
      read: elbowShortOfTrunk,
      limit: 4,
      major: 13,
      weight: 28,
      good: 'You pulled your elbows level with your back.',
      fault: 'Your elbows stopped short of your back',
      why: 'The muscles between the shoulder blades work hardest in the last few centimetres.',
      fix: {
        beginner: 'Go lighter, and pull until the weight touches your stomach.',
        intermediate: 'Count only the reps that touch.',
        advanced: 'Pause the top of your first sets, and keep partials for the end.',
      },
      cue: 'Pull until it touches',
      correctives: [
        drill('Seated Cable Row', 3, '10–12', 'Hold each rep for a second at the body.'),
      ],
      gear: {
        item: 'Lifting straps',
        reason: 'Worth trying if your grip gives out before your back.',
        needsLoad: true,
      },
    },
    {
      id: 'full-stretch',
      title: 'Full stretch',
      views: ANY_VIEW,
      joints: ['shoulder', 'elbow', 'wrist'],
      figure: 'Elbow angle at the bottom',
      unit: '°',
      read: elbowAngleAtBottom,
      limit: 148,
      major: 120,
      weight: 28,
      good: 'You lowered to straight arms.',
      fault: 'Your arms stayed bent at the bottom',
      why: 'The stretch is half of the row, and bent arms tire before the back does.',
      fix: {
        beginner: 'Let your arms hang straight between reps.',
        intermediate: 'Let your shoulder blades spread at the bottom.',
        advanced: 'Pause in the stretch without giving up your back position.',
      },
      cue: 'Long arms at the bottom',
      correctives: [drill('Dumbbell Row', 3, '10 a side', 'Gives room for a long stretch.')],
    },
    evenHands('Even pull', [
      drill('Dumbbell Row', 3, '10 a side', 'Each arm has to lift its own weight.'),
    ]),
    {
      ...control(
        ['elbow', 'wrist'],
        [drill('Inverted Row', 3, '8', 'Take three seconds to lower each rep.')],
      ),
      // The shortest stroke of the five lifts.
      limit: 0.5,
      appliesTo: (set) => !(usualHinge(set) >= PENDLAY_DEGREES),
    },
    consistency(
      ['elbow', 'wrist'],
      [drill('Pendlay Row', 3, '5', 'Each rep starts from the floor, in the same position.')],
    ),
  ],
  cues: ['Brace and set your back before the first pull'],
  notAssessed: ['back rounding', 'bracing', 'shoulder-blade movement'],
};
