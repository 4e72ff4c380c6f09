import { isDeepStrictEqual } from 'node:util';
import type { Profile, PushAnswer, RecordType } from '@midfoot/shared';
import { Inject, Injectable } from '@nestjs/common';
import { readAccount, type Account } from '../accounts/read-account';
import { UserDatabase, type WriteScope } from '../database/user-database';
import { MediaLibrary } from '../media/media-library';
import { readPushedEdit, type PushedEdit } from './pushed-edit';
import { keyOf, mediaPathsOf, type RecordChange } from './record-change';
import { readVersions, type StoredVersion } from './record-rows';
import { RecordStore } from './record-store';
import { settleEdit } from './settle-edit';

/** Ten years of logs take about 15 MB. */
const RECORD_MB_PER_USER = 250;

const asStored = (record: object): unknown => JSON.parse(JSON.stringify(record));

const isReplay = (edit: PushedEdit, stored: StoredVersion) =>
  edit.updatedAt === stored.updatedAt &&
  (edit.action === 'write' ? isDeepStrictEqual(asStored(edit.record), stored.data) : !stored.data);

function withAccountFields(edit: PushedEdit, account: Account): PushedEdit {
  if (edit.action !== 'write' || !('displayName' in edit.record)) return edit;
  const { createdAt = account.createdAt.toISOString() } = edit.record;
  const record: Profile = { ...edit.record, createdAt, uid: account.id, points: account.points };
  return { ...edit, record };
}

@Injectable()
export class PushService {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(MediaLibrary) private readonly media: MediaLibrary,
  ) {}

  async push(userId: string, items: readonly unknown[], type?: RecordType): Promise<PushAnswer> {
    const readings = items.map((item) => readPushedEdit(item, type));
    const edits = readings.filter((reading) => 'action' in reading);
    const invalid = readings.filter((reading) => 'message' in reading);
    const answer = await this.database.write(userId, (scope) => this.settle(scope, edits));
    return { accepted: answer.accepted, rejected: [...invalid, ...answer.rejected] };
  }

  private async settle(scope: WriteScope, edits: readonly PushedEdit[]): Promise<PushAnswer> {
    const account = await readAccount(scope);
    const original = await readVersions(scope, edits);
    const objectionTo = await this.objections(scope, edits, account);

    const versions = new Map(original);
    const changes = new Map<string, RecordChange>();
    const answer: PushAnswer = { accepted: [], rejected: [] };
    for (const edit of edits) {
      const key = keyOf(edit);
      const stored = versions.get(key);
      const next = settleEdit(withAccountFields(edit, account), stored);
      const objection = next === stored ? undefined : objectionTo(edit, stored);
      if (!next || objection) {
        answer.rejected.push({
          id: edit.id,
          message: objection ?? 'That analysis does not exist.',
        });
        continue;
      }
      answer.accepted.push(edit.id);
      if (next === stored && isReplay(edit, stored)) continue;
      versions.set(key, next);
      const { data, ...target } = next;
      const before = original.get(key)?.data ?? undefined;
      changes.set(key, { ...target, before, after: data ?? undefined });
    }
    await this.store.apply(scope, [...changes.values()]);
    return answer;
  }

  /** A function that says why a valid, winning edit still cannot be stored. */
  private async objections(scope: WriteScope, edits: readonly PushedEdit[], account: Account) {
    const named = edits.flatMap((edit) =>
      edit.action === 'write' ? mediaPathsOf(edit.record) : [],
    );
    const owned = new Set((await this.media.findAll(scope, named)).map(({ path }) => path));

    return (edit: PushedEdit, stored?: StoredVersion) => {
      if (edit.action !== 'write') return undefined;
      if (account.recordBytes >= RECORD_MB_PER_USER * 1024 ** 2) {
        return `Your logs have reached the limit of ${RECORD_MB_PER_USER} MB. Delete some first.`;
      }
      const usable = (path: string) =>
        owned.has(path) || mediaPathsOf(stored?.data ?? undefined).includes(path);
      return mediaPathsOf(edit.record).every(usable) ? undefined : 'That file does not exist.';
    };
  }
}
