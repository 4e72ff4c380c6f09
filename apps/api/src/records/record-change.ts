import { stampAfter, type RecordOf, type RecordType } from '@midfoot/shared';

export interface RecordKey<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
}

/** Without `before` the record is new, and without `after` it is deleted. */
export interface RecordChange<Type extends RecordType = RecordType> extends RecordKey<Type> {
  updatedAt: string;
  before?: RecordOf[Type];
  after?: RecordOf[Type];
}

export const keyOf = ({ type, id }: RecordKey) => `${type} ${id}`;

export const changesOf = <Type extends RecordType>(changes: readonly RecordChange[], type: Type) =>
  changes.filter((change): change is RecordChange<Type> => change.type === type);

/** The changed records of one type, as they were or as they now are. */
export const recordsOn = <Type extends RecordType>(
  side: 'before' | 'after',
  changes: readonly RecordChange[],
  type: Type,
) =>
  changesOf(changes, type).flatMap(({ [side]: record }): RecordOf[Type][] =>
    record ? [record] : [],
  );

export const deletionOf = <Type extends RecordType>(
  type: Type,
  before: RecordOf[Type],
): RecordChange<Type> => ({
  type,
  id: before.id,
  updatedAt: stampAfter(before.updatedAt, Date.now()),
  before,
});

/** A record names a stored file in any field called `path`, `…Path` or `…Paths`. */
export const mediaPathsOf = (record: object = {}): string[] =>
  Object.entries(record).flatMap(([field, value]) =>
    /^path$|Paths?$/.test(field) && value ? value : [],
  );
