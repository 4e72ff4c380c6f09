import { CheckRow, Row, Rows, Screen, Section, Text } from '@/components';
import { savePreferences, usePreferences } from '@/sync';
import { acceptAiNotice } from './confirm-ai-use';

const SENT = [
  {
    icon: 'videocam-outline',
    title: 'Form check',
    detail: 'Up to six still frames, the lift, its weight and what was measured',
  },
  {
    icon: 'chatbubble-outline',
    title: 'Coach chat and video comparison',
    detail: 'Your messages, and the results of those and earlier form checks',
  },
  {
    icon: 'images-outline',
    title: 'Photo feedback and comparison',
    detail: 'The two photos you pick, the days between them and your weight then',
  },
  {
    icon: 'clipboard-outline',
    title: 'Generated plans',
    detail: 'Your goal and equipment, recent lifts, neglected muscles and recurring faults',
  },
] as const;

const NEVER_SENT = [
  { icon: 'person-outline', title: 'Your name, email or account' },
  { icon: 'film-outline', title: 'Whole videos, or their sound' },
  { icon: 'location-outline', title: 'Location or camera details' },
] as const;

export function AiPrivacyScreen() {
  const { aiNoticeAcceptedAt } = usePreferences();
  return (
    <Screen title="AI and privacy" width="form">
      <Text tone="soft">
        Midfoot measures your lifts on its own server. An outside AI service, chosen by whoever runs
        that server, writes the coaching. Logging your training never calls it.
      </Text>
      <Section title="Sent when you ask">
        <Rows>
          {SENT.map((row) => (
            <Row key={row.title} {...row} />
          ))}
        </Rows>
        <Text kind="small" tone="faint">
          Each also carries your level, disciplines and goals. Pictures can show your face. They are
          sent only for processing, but the service may keep its own logs for a time, which deleting
          your account cannot reach.
        </Text>
      </Section>
      <Section title="Never sent">
        <Rows>
          {NEVER_SENT.map((row) => (
            <Row key={row.title} tone="good" {...row} />
          ))}
        </Rows>
      </Section>
      <Rows>
        <CheckRow
          title="Ask me before the next use of AI"
          checked={!aiNoticeAcceptedAt}
          onChange={(ask) =>
            ask ? savePreferences({ aiNoticeAcceptedAt: undefined }) : acceptAiNotice()
          }
        />
      </Rows>
    </Screen>
  );
}
