import { checkedPlan, REFERRAL } from '@midfoot/api/ai';
import { CATALOGUE, EQUIPMENT } from '@midfoot/shared';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { SAMPLE_BRIEFS } from '../sample-briefs';
import { standInAi } from '.';

const { signal } = new AbortController();

test.each([
  ['Why 68?', /scored 68.*Depth cost 32 points, on rep 1\..*Not seen.*Knee tracking/s],
  ['What should I fix first?', /Sit down between your heels.*Goblet Squat 3 × 8/s],
  ['What changed since last time?', /scored 88, and this one 68.*Slipped: “Depth”/s],
  ['What could the camera not see?', /Film from the front.*bracing/s],
  ['My knee hurts', REFERRAL],
])('"%s" is answered from the analysis, and signed', async (question, expected) => {
  const answer = await standInAi.chat({ ...SAMPLE_BRIEFS.chat, question }, signal);
  expect(answer).toMatch(expected);
  expect(answer).toContain('stand-in');
});

test('its plans pass the checks at the first ask, whatever the equipment', () =>
  fc.assert(
    fc.asyncProperty(
      fc.subarray([...EQUIPMENT]),
      fc.integer({ min: 2, max: 6 }),
      async (kit, daysPerWeek) => {
        const exercises = CATALOGUE.filter(({ equipment }) =>
          [...kit, 'bodyweight'].includes(equipment),
        );
        const generatePlan = vi.fn(standInAi.generatePlan);
        const brief = { ...SAMPLE_BRIEFS.generatePlan, daysPerWeek, exercises };
        const { days } = await checkedPlan({ generatePlan }, brief, signal);
        expect(generatePlan).toHaveBeenCalledOnce();
        for (const day of days) expect(day.exercises.length).toBeGreaterThanOrEqual(4);
      },
    ),
    { seed: 1, numRuns: 40 },
  ));
