import { capitalize, countOf } from '@midfoot/shared';
import type { Logs } from '@midfoot/shared/csv';
import { useMutation } from '@tanstack/react-query';
import {
  Banner,
  Button,
  Card,
  OfflineBanner,
  Row,
  Rows,
  Screen,
  Section,
  Text,
  type IconName,
} from '@/components';
import { RequestProblem } from '@/features/shell/request-problem';
import { useOnline } from '@/platform/network';
import { useUnits } from '@/sync';
import { shareArchive, shareSpreadsheet } from './export-files';
import { ENTRY_NOUNS, LOG_KINDS, useLogs } from './logs';

const ICONS: Record<keyof Logs, IconName> = {
  workouts: 'barbell-outline',
  cardio: 'walk-outline',
  body: 'body-outline',
};

function Spreadsheets() {
  const logs = useLogs();
  const units = useUnits();
  const sharing = useMutation({
    mutationFn: (kind: keyof Logs) => shareSpreadsheet(kind, logs, units),
  });
  return (
    <Section title="Spreadsheets">
      {sharing.error && (
        <Banner title="The file could not be made" message={sharing.error.message} />
      )}
      <Rows>
        {LOG_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={ICONS[kind]}
            title={capitalize(kind)}
            detail={
              logs[kind].length
                ? countOf(logs[kind].length, ...ENTRY_NOUNS[kind])
                : 'Nothing logged yet'
            }
            control={
              <Button
                compact
                kind="secondary"
                label="Export"
                aria-label={`Export ${kind}`}
                busy={sharing.isPending && sharing.variables === kind}
                disabled={!logs[kind].length || sharing.isPending}
                onPress={() => sharing.mutate(kind)}
              />
            }
          />
        ))}
      </Rows>
      <Text kind="small" tone="faint">
        CSV files that any spreadsheet opens, and that Midfoot imports unchanged.
      </Text>
    </Section>
  );
}

function Archive() {
  const online = useOnline();
  const sharing = useMutation({ mutationFn: shareArchive });
  return (
    <Section title="Everything">
      <OfflineBanner message="The archive is made on the server. Spreadsheets work offline." />
      {online && <RequestProblem error={sharing.error} />}
      <Card>
        <Text tone="soft">
          One zip of every record, video, photo and report in your account. With many videos it can
          take a few minutes, so keep Midfoot open.
        </Text>
        <Button
          icon="download-outline"
          label={sharing.isPending ? 'Downloading…' : 'Download all my data'}
          busy={sharing.isPending}
          disabled={!online}
          onPress={sharing.mutate}
        />
      </Card>
    </Section>
  );
}

export function ExportScreen() {
  return (
    <Screen title="Export" width="form">
      <Spreadsheets />
      <Archive />
    </Screen>
  );
}
