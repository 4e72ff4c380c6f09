import { formatChange, weight } from '@midfoot/shared';
import type { BodyPhoto, PhotoPair, VideoPair } from '../briefs';
import { changeFacts, lifterFacts, scoredLiftFacts, weightFact } from './facts';
import { instruct, type Prompt } from './prompt';

const videoInstructions = instruct(
  `Compare two filmed sets, in under 150 words: what improved, what slipped, and the one thing to work on next. Take every change from "change", which covers only what both clips showed. Allow for a difference in load. If "change" is null these may be different lifts: describe each, and claim no progress between them.`,
);

export const videoComparisonPrompt = (pair: VideoPair): Prompt => ({
  instructions: videoInstructions,
  facts: {
    lifter: lifterFacts(pair.lifter),
    daysApart: pair.daysApart,
    before: scoredLiftFacts(pair.before, pair.lifter.units),
    after: scoredLiftFacts(pair.after, pair.lifter.units),
    change: pair.change && changeFacts(pair.change),
  },
});

const PHOTO_RULES = `The first picture is "before" and the second is "after".
- Be respectful, and keep to training: muscle development, posture, balance. Never judge attractiveness or shame a body.
- Never guess at body fat, weight, age, health or identity, and make no medical or dieting claim.
- Light, pose, clothing and distance change a photo more than a few weeks of training do. Say so where they differ, and say plainly if you see no change.
- If there are no pictures, or they show no person, say that you could not see the lifter, and use only the facts.`;

const photoPrompt =
  (task: string) =>
  ({ lifter, before, after, daysApart }: PhotoPair): Prompt => {
    const { units } = lifter;
    const photoFacts = ({ pose, bodyWeightKg }: BodyPhoto) => ({
      pose,
      bodyWeight: weightFact(bodyWeightKg, units),
    });
    const bodyWeightChange =
      before.bodyWeightKg && after.bodyWeightKg
        ? `${formatChange(weight.fromStored(after.bodyWeightKg - before.bodyWeightKg, units))} ${weight.unit(units)}`
        : undefined;
    return {
      instructions: instruct(`${task}\n${PHOTO_RULES}`),
      facts: {
        lifter: lifterFacts(lifter),
        daysApart,
        before: photoFacts(before),
        after: photoFacts(after),
        bodyWeightChange,
      },
      pictures: [before.picture, after.picture],
    };
  };

export const photoComparisonPrompt = photoPrompt(
  'Compare two progress photos, in under 120 words: what visibly differs, and what has held.',
);

export const photoFeedbackPrompt = photoPrompt(
  "Give feedback on two progress photos, in under 150 words: what the lifter's training has achieved towards their goals, and what to emphasise in the next few weeks.",
);
