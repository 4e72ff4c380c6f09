import { squatBarDrift } from '../readings/bar';
import {
  kneeAngleAtTop,
  kneeGapOnWayUp,
  sidewaysShift,
  thighAngleAtBottom,
} from '../readings/legs';
import { hipsAheadOfBar } from '../readings/trunk';
import { BELT, consistency, control, drill } from './common';
import { ANY_VIEW, SIDE_ON, SQUARE_ON, type Rubric } from './rubric';

// Not faults: the lean of a low bar or long thighs, knees past the toes, a wide stance, a pause.
export const squat: Rubric = {
  checks: [
    {
      id: 'depth',
      title: 'Depth',
      views: ANY_VIEW,
      joints: ['hip', 'knee'],
      figure: 'Thigh angle at the bottom (90° is level)',
      unit: '°',
      read: thighAngleAtBottom,
      // The hip crease is level with the knee while the joint's centre is still a little above it.
      limit: 77,
      major: 55,
      // A phone above knee height makes the hips look higher from in front.
      leeway: { oblique: 4, front: 12, rear: 6 },
      // A plate near the hip lowers the model's confidence, but a high squat is hard to mistake.
      sureFrom: 0.4,
      weight: 34,
      good: 'You squatted to about parallel or below.',
      fault: 'You stopped above parallel',
      why: 'A high squat leaves out the range that builds the most leg and hip strength.',
      fix: {
        beginner:
          'Go lighter, and sit down between your heels until your thighs are level with the floor.',
        intermediate: 'Take off a tenth of the weight, and build back up with every rep at depth.',
        advanced:
          'Set your top sets by what you can sink, and pause your back-off work in the hole.',
      },
      cue: 'Hips down to knee height',
      correctives: [
        drill(
          'Goblet Squat',
          3,
          '8–10',
          'The weight in front lets you sit lower and learn the position.',
        ),
        drill('Pause Squat', 3, '3–5', 'Builds strength and confidence at the bottom.'),
      ],
      gear: {
        item: 'Raised-heel lifting shoes',
        reason: 'Worth trying only if stiff ankles are what stops you going lower.',
      },
    },
    {
      id: 'hips-first',
      title: 'Hips and chest together',
      views: ANY_VIEW,
      joints: ['shoulder', 'hip'],
      figure: 'Hips rising ahead of the shoulders',
      unit: 'cm',
      read: hipsAheadOfBar,
      limit: 8,
      major: 17,
      // Behind a plate that was not tracked, the model still half believes in a shoulder.
      sureFrom: 0.55,
      weight: 30,
      good: 'Your hips and chest rose together.',
      fault: 'Your hips shot up ahead of your chest',
      why: 'That tips you forward and hands the legs’ work to your back.',
      fix: {
        beginner: 'Go lighter, and lead with your chest as you stand.',
        intermediate: 'Drive your upper back into the bar as you leave the bottom.',
        advanced: 'Keep your knees forward out of the hole, and bring up your quads.',
      },
      cue: 'Chest and hips rise together',
      correctives: [
        drill('Front Squat', 3, '5', 'You cannot tip forward without losing the bar.'),
        drill('Pause Squat', 3, '3–5', 'Builds strength and confidence at the bottom.'),
      ],
      gear: BELT,
      risk: {
        level: 'high',
        concern: 'Tipping forward on the way up puts more of the load on the lower back.',
      },
    },
    {
      id: 'balance',
      title: 'Weight over mid-foot',
      views: SIDE_ON,
      joints: ['shoulder', 'ankle'],
      figure: 'Forward drift of the weight',
      unit: 'cm',
      read: squatBarDrift,
      limit: 14,
      major: 27,
      weight: 28,
      good: 'The weight stayed over the middle of your foot.',
      fault: 'The weight drifted towards your toes',
      why: 'Every centimetre forward is extra leverage against your back.',
      fix: {
        beginner: 'Keep your heels heavy and your whole foot on the floor.',
        intermediate: 'Bend at the hips and knees together, and feel the pressure stay mid-foot.',
        advanced: 'Slow the last third of the descent, and keep your upper back tight in the hole.',
      },
      cue: 'Whole foot on the floor',
      correctives: [
        drill('Tempo Squat', 3, '5', 'Three seconds down gives you time to feel your balance.'),
        drill('Ankle Rock', 2, '10 a side', 'Freer ankles let you stay upright.'),
      ],
      risk: {
        level: 'moderate',
        concern: 'A weight ahead of the feet strains the lower back and can pull you forward.',
      },
    },
    {
      id: 'lockout',
      title: 'Standing tall',
      views: ANY_VIEW,
      joints: ['hip', 'knee', 'ankle'],
      figure: 'Knee angle at the top',
      unit: '°',
      read: kneeAngleAtTop,
      limit: 157,
      major: 132,
      weight: 28,
      good: 'You stood all the way up.',
      fault: 'Your knees stayed bent at the top',
      why: 'A rep ends standing, which is also your chance to breathe and brace again.',
      fix: {
        beginner: 'Stand up fully and take a breath before the next rep.',
        intermediate: 'Squeeze your thighs and glutes at the top of every rep.',
        advanced: 'Lock your knees as you would for a referee, on volume sets too.',
      },
      cue: 'Stand tall between reps',
      correctives: [drill('Box Squat', 3, '5', 'Gives each rep a clear start and finish.')],
    },
    {
      id: 'knees-cave',
      title: 'Knees over feet',
      views: SQUARE_ON,
      joints: ['knee', 'ankle'],
      figure: 'Knee width against foot width',
      unit: '%',
      read: kneeGapOnWayUp,
      limit: 90,
      major: 65,
      weight: 32,
      good: 'Your knees tracked over your feet.',
      fault: 'Your knees caved inwards',
      why: 'Knees that fall inside the feet take a twisting load, and the hips lose their drive.',
      fix: {
        beginner: 'Point your knees the same way as your toes, all the way down and up.',
        intermediate: 'Screw your feet into the floor, and push your knees out as you stand.',
        advanced:
          'Try a slightly narrower stance, and keep your volume at loads where the knees hold.',
      },
      cue: 'Knees out over your toes',
      correctives: [
        drill('Banded Squat', 3, '10', 'The band gives your knees something to push against.'),
        drill(
          'Lateral Band Walk',
          3,
          '12 a side',
          'Strengthens the hip muscles that hold the knees out.',
        ),
      ],
      gear: {
        item: 'Mini resistance band',
        reason: 'Worn above the knees in warm-ups, it teaches you to push them out.',
      },
      risk: {
        level: 'high',
        concern: 'Knees that collapse inwards under load stress the ligaments and kneecap.',
      },
    },
    {
      id: 'side-shift',
      title: 'Centred between the feet',
      views: SQUARE_ON,
      joints: ['shoulder', 'hip', 'ankle'],
      figure: 'Sideways shift',
      unit: 'cm',
      read: sidewaysShift,
      limit: 6,
      major: 14,
      weight: 28,
      good: 'You stayed centred between your feet.',
      fault: 'You shifted to one side',
      why: 'One leg is doing more than its share.',
      fix: {
        beginner: 'Set your feet evenly, and push the floor equally with both.',
        intermediate: 'Add single-leg work, starting with the leg that you shift away from.',
        advanced: 'Compare hip and ankle range side to side, and slow down through the shift.',
      },
      cue: 'Push evenly through both feet',
      correctives: [
        drill('Bulgarian Split Squat', 3, '8 a side', 'Makes each leg do its own work.'),
      ],
      risk: {
        level: 'moderate',
        concern: 'A shift overloads one hip and knee. If pain is behind it, have it looked at.',
      },
    },
    control(
      ['hip', 'knee'],
      [drill('Tempo Squat', 3, '5', 'Three seconds down teaches a descent that you can stop.')],
    ),
    consistency(
      ['hip', 'knee'],
      [drill('Box Squat', 3, '5', 'The box sets the same depth for every rep.')],
    ),
  ],
  cues: ['Big breath and brace before each rep'],
  notAssessed: ['back rounding', 'bracing', 'heels lifting'],
};
