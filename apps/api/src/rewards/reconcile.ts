import { isDeepStrictEqual } from 'node:util';
import { stampAfter, type RecordOf, type RecordType } from '@midfoot/shared';
import type { ReadScope } from '../database/user-database';
import { deletionOf, keyOf, type RecordChange } from '../records/record-change';
import { readVersions } from '../records/record-rows';

/** The fewest changes after which `derived` is stored, and no other of `superseded` is. */
export async function reconcile<Type extends RecordType>(
  scope: ReadScope,
  type: Type,
  superseded: readonly { id: string }[],
  derived: readonly RecordOf[Type][],
): Promise<RecordChange<Type>[]> {
  const wanted = new Map(derived.map((record) => [record.id, record]));
  const ids = new Set([...wanted.keys(), ...superseded.map(({ id }) => id)]);
  const keys = [...ids].map((id) => ({ type, id }));
  const versions = await readVersions(scope, keys);

  return keys.flatMap((key) => {
    const stored = versions.get(keyOf(key));
    const before = stored?.data ?? undefined;
    const record = wanted.get(key.id);
    if (!record) return before ? [deletionOf(type, before)] : [];
    if (isDeepStrictEqual(before, { ...record, updatedAt: before?.updatedAt })) return [];
    const updatedAt = stored ? stampAfter(stored.updatedAt, Date.now()) : record.updatedAt;
    return [{ ...key, updatedAt, before, after: { ...record, updatedAt } }];
  });
}
