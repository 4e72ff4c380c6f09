import { mentionsPain, REFERRAL, type ChatBrief } from '@midfoot/api/ai';
import { countOf, faultsOf, listOf, type MeasuredCheck } from '@midfoot/shared';
import { describeChange, paragraph, repsNamed, sentence, signed, titlesOf } from './wording';

type Answer = (brief: ChatBrief) => string;

const deduction = ({ title, pointsLost, faultReps, finding }: MeasuredCheck) =>
  `${title} cost ${countOf(pointsLost, 'point')}${faultReps.length ? `, on ${repsNamed(faultReps)}` : ''}. ${finding}`;

const explainScore: Answer = ({ lift }) => {
  if (lift.scoreSource === 'estimated') {
    return signed(`${lift.score} is a fixed estimate: too little of this lift could be measured.`);
  }
  const faults = faultsOf(lift.measurement);
  const unseen = lift.measurement.checks.filter((check) => check.result === 'not-seen');
  return signed(
    paragraph(
      `This set scored ${lift.score}.`,
      faults.length ? 'Every set starts from 100.' : 'It passed every check that could be seen.',
    ),
    ...faults.map(deduction),
    unseen.length > 0 && `Not seen, so not counted either way: ${titlesOf(unseen)}.`,
  );
};

const whatToFix: Answer = ({ lift }) => {
  const [worst] = faultsOf(lift.measurement);
  if (!worst) return signed('No check lost points, so add a small step in weight and film again.');
  const cue = lift.cues.find(({ checkId }) => checkId === worst.id);
  const drills = lift.correctives.filter(({ sets }) => sets > 0);
  return signed(
    deduction(worst),
    cue && `Your cue: ${sentence(cue.text)}`,
    drills.length > 0 &&
      `To practise it: ${listOf(drills.map(({ name, sets, reps }) => `${name} ${sets} × ${reps}`))}.`,
  );
};

const rankReps: Answer = ({ lift }) => {
  const ranked = lift.measurement.reps
    .flatMap(({ score }, index) => (score === null ? [] : [{ score, rep: index + 1 }]))
    .sort((a, b) => b.score - a.score);
  const [best, worst] = [ranked[0], ranked.at(-1)];
  if (!best || !worst) return signed('The reps of this set were not scored one by one.');
  return signed(
    best.score === worst.score
      ? `Nothing separates them: from rep 1 on, each scored ${best.score}.`
      : `Your best was rep ${best.rep}, at ${best.score}. Your weakest was rep ${worst.rep}, at ${worst.score}.`,
  );
};

const sinceLastTime: Answer = ({ lift, earlier: [last] }) =>
  last
    ? signed(
        `Your last check of this lift scored ${last.lift.score}, and this one ${lift.score}.`,
        describeChange(last.change),
      )
    : signed('This is your first check of this lift, so there is nothing to compare it with yet.');

const whatWasUnseen: Answer = ({ lift: { measurement } }) =>
  signed(
    ...measurement.checks.map(({ title, howToFilm }) => howToFilm && `${title}: ${howToFilm}`),
    measurement.notAssessed.length > 0 &&
      `Not assessed at all: ${listOf(measurement.notAssessed)}.`,
  );

const TOPICS: [RegExp, Answer][] = [
  [/last (time|check)|since|progress/i, sinceLastTime],
  [/which rep|best rep|worst|weakest/i, rankReps],
  [/camera|film|not seen/i, whatWasUnseen],
  [/fix|improve|better|work on|next|drill|weight/i, whatToFix],
];

export const answerQuestion: Answer = (brief) => {
  if (mentionsPain(brief.question)) return signed(REFERRAL);
  const answer = TOPICS.find(([topic]) => topic.test(brief.question))?.[1] ?? explainScore;
  return answer(brief);
};
