import { expect, test } from 'vitest';
import { repsMentioned } from './reps-mentioned';

test.each([
  ['Rep 3 was high, and so was rep 1. Watch rep 3.', [1, 3]],
  ['on reps 1, 2, and 5.', [1, 2, 5]],
  ['reps 2–4', [2, 3, 4]],
  ['reps 1 and 4 to 999', [1, 4, 5]],
  ['On rep 2, 4 cm short; on rep 3, 1.5 s; rep 1 - 5 points', [1, 2, 3]],
  ['Do 3 sets of 5 reps 2.5 kg lighter. Prep 2 plates for rep 9.', []],
])('"%s" names %j of five reps', (text, reps) => {
  expect(repsMentioned(text, 5)).toEqual(reps);
});
