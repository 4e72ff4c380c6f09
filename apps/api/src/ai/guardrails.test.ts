import { expect, test } from 'vitest';
import { REFERRAL, withoutBodyFatGuess, withReferral } from './guardrails';

test.each(['My knee hurts at the bottom', 'Sharp PAIN on rep 2', 'my hands go numb'])(
  'a reply to "%s" ends with a referral',
  (question) => {
    expect(withReferral(question, 'Go lighter.')).toBe(`Go lighter.\n\n${REFERRAL}`);
  },
);

test.each([
  ['What number should I aim to reach on each machine?', 'Go lighter.'],
  ['My knee hurts', 'Stop, and see a physio.'],
])('no referral is added to "%s" answered by "%s"', (question, reply) => {
  expect(withReferral(question, reply)).toBe(reply);
});

test('a guess at body fat is cut from photo feedback', () => {
  expect(
    withoutBodyFatGuess(
      'Your back is wider. You look about 12.5% now! Keep rowing. Body-fat is low.',
    ),
  ).toBe('Your back is wider. Keep rowing.');
  expect(() => withoutBodyFatGuess('Around fifteen percent.')).toThrow('could not be used');
});
