import type { PhotoPair, VideoPair } from '@midfoot/api/ai';
import { countOf, weight } from '@midfoot/shared';
import { describeChange, paragraph, signed } from './wording';

const later = (days: number) => (days ? `${countOf(days, 'day')} later` : 'on the same day');

export const describeVideos = ({ before, after, daysApart, change }: VideoPair) =>
  signed(
    `The first set scored ${before.score}, and the second, ${later(daysApart)}, scored ${after.score}.`,
    change
      ? describeChange(change)
      : 'Checks are compared only between two clips of one named lift.',
  );

export function describePhotos({ lifter, before, after, daysApart }: PhotoPair): string {
  const [from, to] = [before, after].map(
    ({ bodyWeightKg }) => bodyWeightKg !== undefined && weight.format(bodyWeightKg, lifter.units),
  );
  return signed(
    paragraph(
      `The second photo was taken ${later(daysApart)}.`,
      from && to && `Your weight went from ${from} to ${to}.`,
      'Keep the same pose, light and distance each time, so that what changes is your training.',
    ),
    'With an AI provider set, the coach describes the photos themselves.',
  );
}
