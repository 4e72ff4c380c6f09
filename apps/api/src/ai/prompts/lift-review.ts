import { clampScore, RISK_LEVELS } from '@midfoot/shared';
import { z } from 'zod';
import type { LiftReview } from '../ai-client';
import type { LiftBrief } from '../briefs';
import { tidyText } from '../tidy-text';
import { lifterFacts, measuredLiftFacts } from './facts';
import { instruct, type Prompt } from './prompt';

const instructions =
  instruct(`Review one filmed set. Any pictures are frames of the clip, in time order. When "measuredScore" is a number it is the lifter's score: 100 less the points lost on the checks.
- liftSeen: true only if a rep was measured, or the pictures plainly show a person doing a resistance exercise. When it is false, leave the texts and lists empty and the score 0.
- score: repeat "measuredScore". Only when that is null, give your own whole number from 0 to 100 (under 50 poor, 50 fair, 75 good, 90 excellent), and call it an estimate.
- summary: two to four sentences. Give the score, what went well, and what cost the most points.
- suggestions: one to four things to do on the next set, the most valuable first, a sentence or two each. Invent no fault: after a clean set, say how to progress or what to film next.
- observations: at most three things that are plain in the pictures and that no check covers, such as a clearly rounded back, a loaded bar without collars or a bench without safeties. Give each its risk. Usually there are none.
- voiceoverText: what you would say aloud after the set, in 50 to 90 words. Spell out units and use no symbols.`);

export const liftReviewPrompt = ({ lifter, lift, keyFrames }: LiftBrief): Prompt => ({
  instructions,
  facts: { lifter: lifterFacts(lifter), set: measuredLiftFacts(lift, lifter.units) },
  pictures: keyFrames,
});

// No bounds: some providers drop them and others refuse them. They are applied afterwards.
export const liftReviewSchema = z.object({
  liftSeen: z.boolean(),
  score: z.number(),
  summary: z.string(),
  suggestions: z.array(z.string()),
  observations: z.array(z.object({ text: z.string(), risk: z.enum(RISK_LEVELS) })),
  voiceoverText: z.string(),
});

export const boundedReview = (review: LiftReview): LiftReview => ({
  liftSeen: review.liftSeen,
  score: clampScore(review.score),
  summary: tidyText(review.summary, 1200),
  suggestions: review.suggestions
    .map((suggestion) => tidyText(suggestion, 500))
    .filter(Boolean)
    .slice(0, 4),
  observations: review.observations
    .map(({ text, risk }) => ({ text: tidyText(text, 500), risk }))
    .filter(({ text }) => text)
    .sort((a, b) => RISK_LEVELS.indexOf(b.risk) - RISK_LEVELS.indexOf(a.risk))
    .slice(0, 3),
  voiceoverText: tidyText(review.voiceoverText, 1500),
});
