import { formatDay, localDay, type HistoryImport } from '@midfoot/shared';
import type { Logs } from '@midfoot/shared/csv';
import { Button, confirm, Row, Rows, Section, toast } from '@/components';
import { useRecords } from '@/sync';
import { undoImport } from './imported-records';
import { describeLogs, entryCount, useLogs } from './logs';

function broughtBy({ id }: HistoryImport, { workouts, cardio, body }: Logs): Logs {
  const isFrom = (entry: { importId?: string }) => entry.importId === id;
  return {
    workouts: workouts.filter(isFrom),
    cardio: cardio.filter(isFrom),
    body: body.filter(isFrom),
  };
}

async function confirmUndo({ id }: HistoryImport, brought: Logs) {
  const sure = await confirm({
    title: 'Undo this import?',
    message: `This removes ${describeLogs(brought)}, along with any changes you made since. Everything else in your log stays.`,
    action: 'Remove',
    destructive: true,
  });
  if (!sure) return;
  undoImport(id);
  toast('Import undone');
}

export function PastImports() {
  const logs = useLogs();
  const imports = useRecords('historyImport')
    .map((record) => ({ record, brought: broughtBy(record, logs) }))
    .filter(({ brought }) => entryCount(brought));
  if (!imports.length) return null;

  return (
    <Section title="Past imports">
      <Rows>
        {imports.map(({ record, brought }) => (
          <Row
            key={record.id}
            title={`${record.source} · ${formatDay(localDay(new Date(record.createdAt)))}`}
            detail={`${describeLogs(brought)} from ${record.fileName}`}
            control={
              <Button
                compact
                kind="secondary"
                label="Undo"
                aria-label={`Undo the import of ${record.fileName}`}
                onPress={() => confirmUndo(record, brought)}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
