import type { RecordOf, RecordType } from '@midfoot/shared';
import { sql } from 'drizzle-orm';
import type { ReadScope, WriteScope } from '../database/user-database';
import { keyOf, mediaPathsOf, type RecordChange, type RecordKey } from './record-change';

/** Roughly what a row and its index entries take, so that tombstones count towards storage too. */
const ROW_BYTES = 200;

export interface StoredVersion<Type extends RecordType = RecordType> extends RecordKey<Type> {
  updatedAt: string;
  data: RecordOf[Type] | null;
}

// The `limit 1` in both queries keeps PostgreSQL to one index probe for each key. Left to choose,
// it scans all of a lifter's rows for each whenever its statistics predate a large import.

/** The stored records and tombstones among `keys`, by `keyOf`. */
export async function readVersions<Type extends RecordType>(
  { userId, tx }: ReadScope,
  keys: readonly RecordKey<Type>[],
): Promise<Map<string, StoredVersion<Type>>> {
  if (!keys.length) return new Map();
  const wanted = JSON.stringify(keys.map(({ type, id }) => ({ type, id })));
  const { rows } = await tx.execute<Omit<StoredVersion<Type>, never>>(sql`
    select found.* from json_to_recordset(${wanted}) as wanted(type text, id text),
    lateral (
      select type, id, updated_at as "updatedAt", data from records
      where (user_id, type, id) = (${userId}, wanted.type, wanted.id) limit 1
    ) found`);
  return new Map(rows.map((row) => [keyOf(row), row]));
}

/** Stores each change under the account's next cursor. No two may be of the same record. */
export async function writeRows({ userId, tx }: WriteScope, changes: readonly RecordChange[]) {
  const rows = changes.map(({ type, id, updatedAt, after }, index) => {
    const paths = mediaPathsOf(after);
    return {
      type,
      id,
      step: index + 1,
      at: updatedAt,
      data: after,
      day: after && 'date' in after ? after.date : null,
      paths: paths.length ? paths : null,
      bytes: ROW_BYTES + Buffer.byteLength(JSON.stringify(after ?? null)),
    };
  });
  await tx.execute(sql`
    with given as (
      select * from jsonb_to_recordset(${JSON.stringify(rows)})
        as (type text, id text, step int, at text, data jsonb, day text, paths text[], bytes int)
    ), account as (
      update users set
        sync_head = sync_head + ${rows.length},
        record_bytes = record_bytes + (
          select sum(given.bytes - coalesce(replaced.bytes, 0)) from given left join lateral (
            select bytes from records
            where (user_id, type, id) = (${userId}, given.type, given.id) limit 1
          ) replaced on true
        )
      where id = ${userId}
      returning id, sync_head - ${rows.length} as previous_head
    )
    insert into records (user_id, type, id, cursor, updated_at, data, day, media_paths, bytes)
    select account.id, type, given.id, previous_head + step, at, data, day, paths, bytes
    from account, given
    on conflict (user_id, type, id) do update set
      cursor = excluded.cursor, updated_at = excluded.updated_at, data = excluded.data,
      day = excluded.day, media_paths = excluded.media_paths, bytes = excluded.bytes`);
}
