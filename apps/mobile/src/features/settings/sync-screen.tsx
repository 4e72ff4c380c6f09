import { capitalize, formatDay, localDay } from '@midfoot/shared';
import { format } from 'date-fns/format';
import {
  Button,
  Card,
  Column,
  confirm,
  Inline,
  Row,
  Rows,
  Screen,
  Section,
  Text,
} from '@/components';
import {
  discardParked,
  resendParked,
  syncNow,
  useOutstanding,
  useSyncStatus,
  type Entry,
} from '@/sync';
import { useSyncSummary } from './sync-summary';

function ParkedChange({ entry }: { entry: Entry }) {
  const kind = capitalize(entry.type.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`));

  async function discard() {
    const sure = await confirm({
      title: 'Discard this change?',
      message: 'The version on the server, if there is one, takes its place.',
      action: 'Discard',
      destructive: true,
    });
    if (sure) discardParked(entry);
  }

  return (
    <Card>
      <Column gap="xs">
        <Text kind="strong">
          {kind}, edited {formatDay(localDay(new Date(entry.record.updatedAt)))}
        </Text>
        <Text kind="small" tone="bad">
          {entry.problem}
        </Text>
      </Column>
      <Inline wrap>
        <Button grow kind="destructive" label="Discard" onPress={discard} />
        <Button grow kind="secondary" label="Try again" onPress={() => resendParked(entry)} />
      </Inline>
    </Card>
  );
}

export function SyncScreen() {
  const { text, icon, tone } = useSyncSummary();
  const { running, problem, lastSyncedAt } = useSyncStatus();
  const parked = useOutstanding().filter(({ state }) => state === 'parked');
  const lastSynced = lastSyncedAt
    ? `Last synced ${format(lastSyncedAt, "d MMM 'at' HH:mm")}`
    : undefined;

  return (
    <Screen title="Sync" width="form">
      <Rows>
        <Row icon={icon} tone={tone ?? 'good'} title={text} detail={problem ?? lastSynced} />
      </Rows>
      <Text tone="soft">
        Everything you log is saved on this device first, then sent to your account whenever there
        is a connection.
      </Text>
      <Button kind="secondary" icon="sync" label="Sync now" busy={running} onPress={syncNow} />
      {parked.length > 0 && (
        <Section title="Refused by the server">
          {parked.map((entry) => (
            <ParkedChange key={entry.type + entry.record.id} entry={entry} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
