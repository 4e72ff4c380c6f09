import {
  latestEdit,
  stampAfter,
  type Profile,
  type RecordOf,
  type RecordType,
} from '@midfoot/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, isNotNull, lte, sql } from 'drizzle-orm';
import type { ReadScope, WriteScope } from '../database/user-database';
import { deletionOf, type RecordChange } from './record-change';
import { readVersions, writeRows } from './record-rows';
import { records } from './tables';

export type ChangeListener = (scope: WriteScope, changes: readonly RecordChange[]) => Promise<void>;

export interface RecordFilter<Type extends RecordType> {
  /** Fields that must equal these values. */
  where?: Partial<RecordOf[Type]>;
  /** The first and last `date`. These use an index. */
  from?: string;
  to?: string;
}

/** A lifter's records, for server code. Whatever is written here reaches their devices by sync. */
@Injectable()
export class RecordStore {
  private readonly listeners: ChangeListener[] = [];

  /**
   * The listener runs after each write, in the same transaction. Register it in `onModuleInit`,
   * from a module that both the API and the worker import.
   */
  onChange(listener: ChangeListener): void {
    this.listeners.push(listener);
  }

  async find<Type extends RecordType>(scope: ReadScope, type: Type, id: string) {
    return (await this.findAll(scope, type, [id])).at(0);
  }

  async findAll<Type extends RecordType>(
    scope: ReadScope,
    type: Type,
    ids: Iterable<string>,
  ): Promise<RecordOf[Type][]> {
    const versions = await readVersions(
      scope,
      [...ids].map((id) => ({ type, id })),
    );
    return [...versions.values()].flatMap(({ data }) => (data ? [data] : []));
  }

  async wasDeleted(scope: ReadScope, type: RecordType, id: string): Promise<boolean> {
    const [version] = (await readVersions(scope, [{ type, id }])).values();
    return version?.data === null;
  }

  /** In the order in which they were last written. */
  async list<Type extends RecordType>(
    { userId, tx }: ReadScope,
    type: Type,
    { where, from, to }: RecordFilter<Type> = {},
  ): Promise<RecordOf[Type][]> {
    const rows = await tx
      .select({ data: sql<RecordOf[Type]>`${records.data}` })
      .from(records)
      .where(
        and(
          eq(records.userId, userId),
          eq(records.type, type),
          where ? sql`${records.data} @> ${JSON.stringify(where)}` : isNotNull(records.data),
          from ? gte(records.day, from) : undefined,
          to ? lte(records.day, to) : undefined,
        ),
      )
      .orderBy(records.cursor);
    return rows.map(({ data }) => data);
  }

  /** Missing until the lifter has been through onboarding. */
  async profile(scope: ReadScope): Promise<Profile | undefined> {
    return latestEdit(await this.list(scope, 'profile'));
  }

  /** Creates or replaces a record, stamped later than the version that it replaces. */
  async save<Type extends RecordType>(
    scope: WriteScope,
    type: Type,
    record: Omit<RecordOf[Type], 'updatedAt'> & { id: string },
  ): Promise<RecordOf[Type]> {
    const { id } = record;
    const [stored] = (await readVersions(scope, [{ type, id }])).values();
    const updatedAt = stampAfter(stored?.updatedAt, Date.now());
    const after = { ...record, updatedAt } as RecordOf[Type];
    await this.apply(scope, [{ type, id, updatedAt, before: stored?.data ?? undefined, after }]);
    return after;
  }

  /** Their media goes too, as do an analysis's chat and any comparison that names them. */
  async remove(scope: WriteScope, type: RecordType, ids: readonly string[]): Promise<void> {
    const found = await this.findAll(scope, type, ids);
    await this.apply(
      scope,
      found.map((record) => deletionOf(type, record)),
    );
  }

  /** A change whose `after` is its `before` only has the record sent to devices again. */
  async apply(scope: WriteScope, changes: readonly RecordChange[]): Promise<void> {
    if (!changes.length) return;
    await writeRows(scope, changes);
    const real = changes.filter(({ before, after }) => before !== after);
    for (const listener of this.listeners) await listener(scope, real);
  }
}
