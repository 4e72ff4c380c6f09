import { confirm } from '@/components';
import { getPreferences, savePreferences } from '@/sync';

const NOTICE = [
  'An outside AI service writes your coaching. It gets your data only to do that.',
  'Sent when you ask: still frames and measurements of a lift, your questions, photos you pick with your body weight, your level, goals and recent training. Pictures can show your face.',
  'Never sent: your name, email, location or whole videos.',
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
