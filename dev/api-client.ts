import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import {
  SYNC_LIMITS,
  type PullAnswer,
  type PushAnswer,
  type RecordOf,
  type RecordType,
  type StoredMedia,
  type Tombstone,
} from '@midfoot/shared';

/** Calls the API over HTTP, as the app does. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  fetch(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** The status and JSON of any answer, a refusal included. */
  async call<Body = Record<string, unknown>>(method: string, path: string, body?: unknown) {
    const response = await this.fetch(method, path, body);
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: (isJson ? JSON.parse(text) : undefined) as Body };
  }

  /** The JSON of an answer that has to be a 2xx. */
  async ok<Body = Record<string, unknown>>(method: string, path: string, sent?: unknown) {
    const { status, body } = await this.call<Body>(method, path, sent);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  /** Takes a file's path, or its bytes. */
  async upload(file: string | Uint8Array<ArrayBuffer>): Promise<StoredMedia> {
    return this.ok('POST', '/media', await uploadForm(file));
  }

  /** A record that has no `id` or `updatedAt` is given one. */
  push(type: RecordType, ...records: object[]): Promise<PushAnswer> {
    const updatedAt = new Date().toISOString();
    return this.ok('PUT', `/records/${type}`, {
      records: records.map((record) => ({ id: randomUUID(), updatedAt, ...record })),
    });
  }

  /** Any number of records, each with its `recordType`. Throws if one is rejected. */
  async pushAll(records: readonly object[], perPush: number = SYNC_LIMITS.recordsPerPush) {
    for (let start = 0; start < records.length; start += perPush) {
      const batch = { records: records.slice(start, start + perPush) };
      const [rejected] = (await this.ok<PushAnswer>('PUT', '/records', batch)).rejected;
      if (rejected) throw new Error(`Record ${rejected.id} was rejected: ${rejected.message}`);
    }
  }

  /** Every page after `cursor`, tombstones included. */
  async pull<Item = PullAnswer['records'][number]>(path = '/records', cursor = 0) {
    const records: Item[] = [];
    for (let more = true; more;) {
      const page = await this.ok<PullAnswer<Item>>('GET', `${path}?cursor=${cursor}`);
      records.push(...page.records);
      ({ cursor, more } = page);
    }
    return { records, cursor };
  }

  /** The stored records of one type, without tombstones. */
  async list<Type extends RecordType>(type: Type): Promise<RecordOf[Type][]> {
    const { records } = await this.pull<RecordOf[Type] & Partial<Tombstone>>(`/records/${type}`);
    return records.filter((record) => !record.deleted);
  }
}

export async function uploadForm(file: string | Uint8Array<ArrayBuffer>, name = 'upload') {
  const form = new FormData();
  form.set('file', typeof file === 'string' ? await openAsBlob(file) : new Blob([file]), name);
  return form;
}
