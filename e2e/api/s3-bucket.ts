import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';

const {
  TEST_S3_ENDPOINT: endpoint,
  TEST_S3_ACCESS_KEY_ID: accessKeyId = 'midfoot',
  TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = 'midfoot-tests',
} = process.env;

export const hasS3 = Boolean(endpoint);

/** A fresh bucket in the store at `TEST_S3_ENDPOINT`. */
export async function createTestBucket() {
  const Bucket = `midfoot-test-${randomUUID()}`;
  const credentials = { accessKeyId, secretAccessKey };
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await client.createBucket({ Bucket });
  const keys = async () =>
    (await client.listObjectsV2({ Bucket })).Contents?.map(({ Key }) => Key) ?? [];

  return {
    env: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    keys,
    async drop() {
      for (const Key of await keys()) await client.deleteObject({ Bucket, Key });
      await client.deleteBucket({ Bucket });
    },
  };
}
