import { SYNC_LIMITS, type PullAnswer, type PushAnswer, type WireRecord } from '@midfoot/shared';
import type { Entry, Replica } from './replica';

export interface SyncServer {
  push(records: WireRecord[]): Promise<PushAnswer>;
  pull(cursor: number): Promise<PullAnswer>;
}

// Far below the server's limit, so that a batch gets through on a gym's weak signal.
const BATCH_CHARACTERS = 400_000;

/** The next edits to send, by id. An answer names only ids, so a batch holds each id once. */
function nextBatch(replica: Replica): Map<string, Entry> {
  const batch = new Map<string, Entry>();
  let characters = 0;
  for (const entry of replica.outstanding()) {
    if (entry.state !== 'unsent' || batch.has(entry.record.id)) continue;
    batch.set(entry.record.id, entry);
    characters += JSON.stringify(entry.record).length;
    if (batch.size === SYNC_LIMITS.recordsPerPush || characters > BATCH_CHARACTERS) break;
  }
  return batch;
}

async function pushEdits(replica: Replica, server: SyncServer) {
  for (let batch = nextBatch(replica); batch.size > 0; batch = nextBatch(replica)) {
    const entries = [...batch.values()];
    const { accepted, rejected } = await server.push(
      entries.map(({ type, record }) => ({ ...record, recordType: type })),
    );
    const taken = new Set(accepted);
    const problems = new Map(rejected.map(({ id, message }) => [id, message]));
    const problemWith = (id: string) =>
      taken.has(id) ? undefined : (problems.get(id) ?? 'The server did not take this record.');
    replica.settle(entries.map((sent) => ({ sent, problem: problemWith(sent.record.id) })));
  }
}

async function pullChanges(replica: Replica, server: SyncServer) {
  for (let more = true; more;) {
    const from = replica.position;
    const page = await server.pull(from.cursor);
    // Discarding a parked edit moved the cursor back meanwhile: go on from there.
    if (replica.position !== from) continue;
    replica.receive(page.records, { cursor: page.cursor, caughtUp: from.caughtUp || !page.more });
    more = page.more;
  }
}

/** Sends this device's edits, then fetches everyone else's. Safe to cut off and run again. */
export async function exchangeRecords(replica: Replica, server: SyncServer): Promise<void> {
  await pushEdits(replica, server);
  await pullChanges(replica, server);
}
