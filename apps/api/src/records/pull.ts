import type { PullAnswer, RecordType } from '@midfoot/shared';
import { and, between, eq, inArray, lt, sql } from 'drizzle-orm';
import { readAccount } from '../accounts/read-account';
import type { ReadScope } from '../database/user-database';
import { records } from './tables';

const PAGE_RECORDS = 2000;
const PAGE_BYTES = 2 * 1024 ** 2;

/** The next page of what changed after `cursor`, oldest first. */
export async function pull(
  scope: ReadScope,
  cursor: number,
  types?: readonly RecordType[],
): Promise<PullAnswer> {
  const { userId, tx } = scope;
  // Writes take their cursors under the lifter's lock, so everything up to the head has committed.
  const { syncHead: head } = await readAccount(scope);
  if (cursor === head) return { records: [], cursor, more: false, head };
  // Only a restored backup leaves a device ahead of the server, and then it starts over.
  const first = cursor > head ? 1 : cursor + 1;

  const next = tx
    .select()
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        between(records.cursor, first, head),
        types && inArray(records.type, types),
      ),
    )
    .orderBy(records.cursor)
    .limit(PAGE_RECORDS)
    .as('next');
  const { type, id, updatedAt, data, bytes } = next;
  const filled = sql<number>`(sum(${bytes}) over (order by ${next.cursor}))::int`.as('filled');
  const sized = tx
    .select({ type, id, updatedAt, data, bytes, cursor: next.cursor, filled })
    .from(next)
    .as('sized');
  const rows = await tx
    .select()
    .from(sized)
    .where(lt(sql`${sized.filled} - ${sized.bytes}`, PAGE_BYTES))
    .orderBy(sized.cursor);

  const last = rows.at(-1);
  const isFull = last && (rows.length === PAGE_RECORDS || last.filled >= PAGE_BYTES);
  const reached = isFull ? last.cursor : head;
  return {
    records: rows.map(({ type, id, updatedAt, data }) => ({
      recordType: type,
      ...(data ?? { id, updatedAt, deleted: true }),
    })),
    cursor: reached,
    more: reached < head,
    head,
  };
}
