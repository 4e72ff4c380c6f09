import {
  CLIENT_RECORD_SCHEMAS,
  cueTicksSchema,
  describeInvalid,
  idSchema,
  instantSchema,
  RECORD_TYPES,
  SYNC_LIMITS,
  type ClientRecordType,
  type RecordOf,
  type RecordType,
} from '@midfoot/shared';
import { z } from 'zod';
import type { RecordKey } from './record-change';

/** What one item of a push asks for. */
export type PushedEdit = RecordKey & { updatedAt: string } & (
    | { action: 'write'; record: RecordOf[ClientRecordType] }
    | { action: 'delete' }
    | { action: 'tick'; cues: z.infer<typeof cueTicksSchema>['cues'] }
  );

export interface Refusal {
  id: string;
  message: string;
}

const envelopeSchema = z.looseObject({
  id: idSchema,
  updatedAt: instantSchema,
  recordType: z.enum(RECORD_TYPES, 'Unknown record type.').nullish(),
  deleted: z.boolean().nullish(),
});
const anyIdSchema = z.object({ id: z.string() }).catch({ id: '' });

export const isClientType = (type: RecordType): type is ClientRecordType =>
  type in CLIENT_RECORD_SCHEMAS;

export function readPushedEdit(item: unknown, routeType?: RecordType): PushedEdit | Refusal {
  const refuse = (message: string) => ({ id: anyIdSchema.parse(item).id, message });

  const envelope = envelopeSchema.safeParse(item);
  if (envelope.error) return refuse(describeInvalid(envelope.error));
  const { recordType, deleted, ...fields } = envelope.data;
  const type = recordType ?? routeType;
  if (!type) return refuse('recordType: Name the type of this record.');
  if (routeType && type !== routeType) return refuse(`recordType: Expected ${routeType}.`);
  const target = { type, id: fields.id, updatedAt: fields.updatedAt };

  const deletable = isClientType(type) || type === 'formAnalysis' || type === 'comparison';
  if (deleted && deletable) return { ...target, action: 'delete' };

  if (type === 'formAnalysis') {
    const { data, error } = cueTicksSchema.safeParse(fields);
    return error ? refuse(describeInvalid(error)) : { ...target, action: 'tick', cues: data.cues };
  }
  if (!isClientType(type)) return refuse(`Only the server writes ${type} records.`);

  const kilobytes = Math.ceil(Buffer.byteLength(JSON.stringify(fields)) / 1024);
  const limit = SYNC_LIMITS.recordBytes / 1024;
  if (kilobytes > limit) return refuse(`This record is ${kilobytes} KB; the limit is ${limit} KB.`);
  const { data: record, error } = CLIENT_RECORD_SCHEMAS[type].safeParse(fields);
  if (error) return refuse(describeInvalid(error));
  return { ...target, action: 'write', record };
}
