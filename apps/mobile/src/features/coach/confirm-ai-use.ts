import { confirm } from '@/components';
import { getPreferences, savePreferences } from '@/sync';

const NOTICE = [
  'An outside AI service writes your coaching. It is sent, only for processing, your level and goals and what you ask about: a few still frames and the measurements of a lift, your questions, photos that you choose, or your recent training for a plan.',
  'It is never sent your name, email, location or videos. Pictures can show your face.',
  'There is more in Settings, under AI and privacy.',
].join('\n\n');

export const acceptAiNotice = () =>
  savePreferences({ aiNoticeAcceptedAt: new Date().toISOString() });

/** Await it before anything that reaches the AI provider. Once the lifter agrees, it stops asking. */
export async function confirmAiUse(): Promise<boolean> {
  if (getPreferences().aiNoticeAcceptedAt) return true;
  const agreed = await confirm({
    title: 'What the AI coach is sent',
    message: NOTICE,
    action: 'Continue',
    cancel: 'Not now',
  });
  if (agreed) acceptAiNotice();
  return agreed;
}
