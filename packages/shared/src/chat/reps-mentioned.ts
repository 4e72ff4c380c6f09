// A number that a unit or a decimal point follows is a figure, as in "on rep 2, 8 cm short".
const NUMBER = String.raw`\d+\b(?!\.\d|\s?(?:[%°×]|(?:cm|kg|lb|s|sec|seconds?|points?|degrees|sets?|reps)\b))`;
const SPAN = String.raw`${NUMBER}(?:(?:\s?[-–]\s?| to | through )${NUMBER})?`;
const MENTION = new RegExp(String.raw`\breps? #?${SPAN}(?:(?:,? (?:and|or|&) |, ?)${SPAN})*`, 'gi');

/** The reps that a reply names, as in "rep 2", "reps 1, 3 and 4" or "reps 2–5", in order. */
export function repsMentioned(text: string, repCount: number): number[] {
  const mentions = (text.match(MENTION) ?? []).join(';');
  const spans = (mentions.match(new RegExp(SPAN, 'gi')) ?? []).map((span) =>
    span.split(/\D+/).map(Number),
  );
  return Array.from({ length: repCount }, (_, index) => index + 1).filter((rep) =>
    spans.some(([first = 0, last = first]) => rep >= first && rep <= last),
  );
}
