import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import pLimit from 'p-limit';
import { notFound } from '../../http/api-error';
import { SetupError, type S3Settings } from '../../settings';
import type { Scratch } from '../scratch';
import type { ByteRange, FileKey, MediaStore } from './media-store';

const REMOVALS_AT_ONCE = 16;

export class S3Store implements MediaStore {
  private readonly client: S3;
  private readonly bucket: string;

  constructor(
    { bucket, ...connection }: S3Settings,
    private readonly scratch: Scratch,
  ) {
    this.bucket = bucket;
    this.client = new S3({
      ...connection,
      forcePathStyle: connection.endpoint !== undefined,
      // Many compatible stores lack the trailing checksums that the client otherwise sends.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: 10_000,
        socketTimeout: 120_000,
        // Each playing video holds a connection, and the default allows only 50.
        httpAgent: { maxSockets: Infinity },
        httpsAgent: { maxSockets: Infinity },
      },
    });
  }

  async check(): Promise<void> {
    await this.client.listObjectsV2({ Bucket: this.bucket, MaxKeys: 1 }).catch((error: Error) => {
      throw new SetupError(`S3_BUCKET ${this.bucket} cannot be used: ${error.message}`);
    });
  }

  async put(key: FileKey, scratchFile: string): Promise<void> {
    const { size } = await stat(scratchFile);
    const body = createReadStream(scratchFile);
    await this.client
      .putObject({ ...this.objectOf(key), Body: body, ContentLength: size })
      .finally(() => body.destroy());
  }

  async read(key: FileKey, range?: ByteRange): Promise<Readable> {
    const { Body } = await this.client
      .getObject({ ...this.objectOf(key), Range: range && `bytes=${range.start}-${range.end}` })
      .catch((error: unknown) => {
        throw error instanceof NoSuchKey ? notFound('file') : error;
      });
    return Body as Readable;
  }

  lend<Result>(key: FileKey, work: (file: string) => Promise<Result>): Promise<Result> {
    return this.scratch.use(key.userId, async (folder) => {
      const file = join(folder, key.path);
      await pipeline(await this.read(key), createWriteStream(file));
      return work(file);
    });
  }

  async remove(key: FileKey): Promise<void> {
    await this.client.deleteObject(this.objectOf(key));
  }

  async removeFolder(userId: string): Promise<void> {
    const { client, bucket: Bucket } = this;
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${userId}/` })) {
      await pLimit(REMOVALS_AT_ONCE).map(page.Contents ?? [], ({ Key }) =>
        client.deleteObject({ Bucket, Key }),
      );
    }
  }

  private objectOf({ userId, path }: FileKey) {
    return { Bucket: this.bucket, Key: `${userId}/${path}` };
  }
}
