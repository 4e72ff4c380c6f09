import { AiError } from './ai-error';

// The prompts ask for both of these. They are too important to rest on a model's obedience.

const PAIN =
  /\b(pain(s|ful)?|hurt(s|ing)?|ach(e|es|ed|ing|y)|injur\w+|numb(ness)?|tingl\w+|dizz\w+|sprain\w*|tweaked|twinges?|swollen|swelling|torn|tore|hernia\w*|sciatica)\b/i;
const CLINICIAN = /\b(doctor|physician|physio\w*|physical therapist|clinician)\b/i;

export const REFERRAL =
  'A video cannot tell what is causing pain or other symptoms. Stop any lift that brings them on, and see a doctor or physiotherapist.';

export const mentionsPain = (text: string) => PAIN.test(text);

export const withReferral = (question: string, reply: string) =>
  mentionsPain(question) && !CLINICIAN.test(reply) ? `${reply}\n\n${REFERRAL}` : reply;

const guessesBodyFat = (sentence: string) =>
  /\b(body[\s-]?fat|BF|BMI)\b|%|\bper\s?cent/i.test(sentence);

/** No percentage is among a photo's facts, so any in the answer is a guess. */
export function withoutBodyFatGuess(feedback: string): string {
  const kept = feedback
    .split(/(?<=[.!?])(?=\s)/)
    .filter((sentence) => !guessesBodyFat(sentence))
    .join('')
    .trim();
  if (!kept) throw new AiError('invalid', 'only a body-fat guess');
  return kept;
}
