import type { ChatBrief } from '../briefs';
import { changeFacts, lifterFacts, scoredLiftFacts, scoreFacts, weightFact } from './facts';
import { instruct, type Prompt } from './prompt';

const instructions =
  instruct(`Answer the lifter's "question" about this form check, in its language, carrying on from "conversation". Lead with the answer, and stay under 150 words unless they ask for more.
- A "measured" score is 100 less the points lost on the checks: explain it by those checks, their points and their reps. An "estimated" score was your own impression of a few frames: say so.
- If the question names a score that is not theirs, give the real one.
- Refer to reps by number, as "rep 2" or "reps 2 and 3". The app turns these into links to the video.
- Say what has changed since an earlier check only as "changeSince" gives it.
- You cannot watch the video, and know of no other lifter. If the facts do not hold the answer, say so. Steer questions that are not about training back to training.`);

export const chatPrompt = ({ lifter, lift, earlier, thread, question }: ChatBrief): Prompt => ({
  instructions,
  facts: {
    lifter: lifterFacts(lifter),
    formCheck: scoredLiftFacts(lift, lifter.units),
    earlierChecks: earlier.map((check) => ({
      daysBefore: check.daysBefore,
      load: weightFact(check.lift.loadKg, lifter.units),
      ...scoreFacts(check.lift),
      changeSince: changeFacts(check.change),
    })),
    conversation: thread.map(({ role, text }) => ({ role, text })),
    question,
  },
});
