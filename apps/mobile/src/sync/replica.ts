import {
  chronologically,
  stampAfter,
  type RecordOf,
  type RecordType,
  type WireRecord,
} from '@midfoot/shared';
import stableJson from 'fast-json-stable-stringify';

interface Version {
  id: string;
  updatedAt: string;
  deleted?: boolean;
}

/** A record as the device stores it: the mark is in the same value, so a crash cannot part them. */
export interface Entry {
  type: RecordType;
  record: Version;
  /** With no state, this is the server's own version. */
  state?: 'unsent' | 'sent' | 'parked';
  /** Why the server refused a parked record. */
  problem?: string;
}

const CURSOR_KEY = 'cursor';
const RECORD_PREFIX = 'record/';
const keyOf = (type: RecordType, id: string) => `${RECORD_PREFIX}${type}/${id}`;

type Dated = Version & Partial<Record<'date' | 'takenAt' | 'startedAt' | 'createdAt', string>>;

const newestFirst = (a: Dated, b: Dated) =>
  chronologically(b.date ?? b.takenAt ?? '', a.date ?? a.takenAt ?? '') ||
  chronologically(b.startedAt ?? b.createdAt ?? '', a.startedAt ?? a.createdAt ?? '') ||
  chronologically(b.id, a.id);

const isSameVersion = (a: Version, b: Version) =>
  a.updatedAt === b.updatedAt && stableJson(a) === stableJson(b);

/** One account's records on one device: read from memory, and saved through `persist`. */
export class Replica {
  /** Where the next pull starts. `caughtUp` is set once the first download has ended. */
  position = { cursor: 0, caughtUp: false };
  private readonly entries = new Map<string, Entry>();
  private readonly lists = new Map<RecordType, readonly Version[]>();
  private waiting: readonly Entry[] | undefined;

  constructor(
    stored: Iterable<[key: string, value: string]>,
    private readonly persist: (key: string, value: unknown) => void,
    private readonly onChange: () => void,
    private readonly now: () => number = Date.now,
  ) {
    for (const [key, value] of stored) {
      if (key === CURSOR_KEY) this.position = JSON.parse(value);
      else if (key.startsWith(RECORD_PREFIX)) this.entries.set(key, JSON.parse(value));
    }
  }

  get<Type extends RecordType>(type: Type, id: string): RecordOf[Type] | undefined {
    const record = this.entries.get(keyOf(type, id))?.record;
    return record?.deleted ? undefined : (record as RecordOf[Type] | undefined);
  }

  /** Newest first. The same array comes back until a record of this type changes. */
  list<Type extends RecordType>(type: Type): readonly RecordOf[Type][] {
    if (!this.lists.has(type)) {
      const records: Version[] = [];
      for (const entry of this.entries.values()) {
        if (entry.type === type && !entry.record.deleted) records.push(entry.record);
      }
      this.lists.set(type, records.sort(newestFirst));
    }
    return this.lists.get(type) as readonly RecordOf[Type][];
  }

  /** The edits that the server does not have: unsent or parked. */
  outstanding(): readonly Entry[] {
    return (this.waiting ??= [...this.entries.values()].filter(
      ({ state }) => state === 'unsent' || state === 'parked',
    ));
  }

  /** Stores edits made on this device. `{ id, deleted: true }` deletes. */
  edit(type: RecordType, edits: readonly Omit<Version, 'updatedAt'>[]): void {
    for (const fields of edits) {
      const replaced = this.entries.get(keyOf(type, fields.id))?.record;
      const updatedAt = stampAfter(replaced?.updatedAt, this.now());
      this.put({ type, record: { ...fields, updatedAt }, state: 'unsent' });
    }
    this.onChange();
  }

  /** Takes the server's versions, and with a pull the position after them. */
  receive(records: readonly WireRecord[], position = this.position): void {
    for (const { recordType: type, ...record } of records) {
      const held = this.entries.get(keyOf(type, record.id));
      // Once the server has had an edit, its word on it is final, whatever the stamps say.
      const heldWins = held && held.state !== 'sent' && held.record.updatedAt > record.updatedAt;
      if (heldWins) continue;
      // The echo of our own push keeps the record's identity, so that no screen redraws for it.
      this.put({ type, record: held && isSameVersion(held.record, record) ? held.record : record });
    }
    this.moveTo(position);
    this.onChange();
  }

  /** Notes the server's answers to a push. A record edited since it was sent stays unsent. */
  settle(answers: readonly { sent: Entry; problem?: string }[]): void {
    for (const { sent, problem } of answers) {
      if (this.entries.get(keyOf(sent.type, sent.record.id)) !== sent) continue;
      this.put({ ...sent, state: problem ? 'parked' : 'sent', problem });
    }
    this.onChange();
  }

  /** Gives up a parked edit. The next pull starts over, to bring back the version it replaced. */
  discard({ type, record }: Entry): void {
    this.store(type, record.id, undefined);
    this.moveTo({ ...this.position, cursor: 0 });
    this.onChange();
  }

  private put(entry: Entry) {
    this.store(entry.type, entry.record.id, entry);
  }

  private store(type: RecordType, id: string, entry: Entry | undefined) {
    const key = keyOf(type, id);
    if (entry?.record !== this.entries.get(key)?.record) this.lists.delete(type);
    if (entry) this.entries.set(key, entry);
    else this.entries.delete(key);
    this.waiting = undefined;
    this.persist(key, entry);
  }

  private moveTo(position: Replica['position']) {
    const { cursor, caughtUp } = this.position;
    if (position.cursor === cursor && position.caughtUp === caughtUp) return;
    this.position = position;
    this.persist(CURSOR_KEY, position);
  }
}
