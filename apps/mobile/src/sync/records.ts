import type { ClientRecordType, RecordOf, RecordType } from '@midfoot/shared';
import { accountData, useAccountData } from './account-data';
import { forgetMediaOf } from './media';
import type { Entry } from './replica';
import { syncSoon } from './scheduler';

/** Saving an analysis sends its cue ticks, which are all that the server takes. */
type EditableType = ClientRecordType | 'formAnalysis';
export type Unstamped<Type extends RecordType> = Omit<RecordOf[Type], 'updatedAt'>;

const NONE: readonly never[] = [];

/** Every record of a type, newest first. */
export const getRecords = <Type extends RecordType>(type: Type): readonly RecordOf[Type][] =>
  useAccountData.getState().data?.replica.list(type) ?? NONE;

export const getRecord = <Type extends RecordType>(type: Type, id: string | undefined) =>
  id ? useAccountData.getState().data?.replica.get(type, id) : undefined;

export const useRecords = <Type extends RecordType>(type: Type) =>
  useAccountData(() => getRecords(type));

export const useRecord = <Type extends RecordType>(type: Type, id: string | undefined) =>
  useAccountData(() => getRecord(type, id));

/** Shows at once; the device and then the server get it in the background. */
export function saveRecords<Type extends EditableType>(
  type: Type,
  records: readonly Unstamped<Type>[],
): void {
  accountData().replica.edit(type, records);
  syncSoon();
}

export const saveRecord = <Type extends EditableType>(type: Type, record: Unstamped<Type>) =>
  saveRecords(type, [record]);

/** To undo, save the record again. One that owns media cannot be brought back. */
export function deleteRecords(type: EditableType | 'comparison', ids: readonly string[]): void {
  for (const id of ids) forgetMediaOf(getRecord(type, id));
  accountData().replica.edit(
    type,
    ids.map((id) => ({ id, deleted: true })),
  );
  syncSoon();
}

export const deleteRecord = (type: EditableType | 'comparison', id: string) =>
  deleteRecords(type, [id]);

/** Shows a record that an API call answered with, ahead of the next sync. */
export function receiveRecord<Type extends RecordType>(type: Type, record: RecordOf[Type]): void {
  accountData().replica.receive([{ ...record, recordType: type }]);
}

/** The edits that the server does not have yet, or has refused. */
export const useOutstanding = () =>
  useAccountData(({ data }): readonly Entry[] => data?.replica.outstanding() ?? NONE);

export function resendParked({ type, record }: Entry): void {
  accountData().replica.edit(type, [record]);
  syncSoon();
}

export function discardParked(entry: Entry): void {
  accountData().replica.discard(entry);
  syncSoon();
}
