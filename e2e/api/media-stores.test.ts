import { readFile } from 'node:fs/promises';
import { MediaLibrary } from '@midfoot/api';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { Sweeper } from '../../apps/api/src/housekeeping/sweeper';
import { MEDIA_STORE } from '../../apps/api/src/media/stores/media-store';
import { emptyRoomClip } from '../../dev/drawn-lifter';
import { startTestServer, uploadForm } from '../support';
import { createTestBucket, hasS3 } from './s3-bucket';
import { PATIENCE, PDF, photoRecord, plainPicture, tombstone } from './samples';

for (const store of ['disk', 'S3']) {
  describe.skipIf(store === 'S3' && !hasS3)(`media on ${store}`, () => {
    let server, bucket, lifter;
    beforeAll(async () => {
      bucket = store === 'S3' ? await createTestBucket() : undefined;
      server = await startTestServer({ env: bucket?.env });
    });
    beforeEach(async () => {
      lifter = await server.signUp();
    });
    afterEach(() => vi.restoreAllMocks());
    afterAll(async () => {
      await server.close();
      await bucket?.drop();
    });

    async function storedNames({ userId } = lifter) {
      const files = [...(await server.filesOnDisk()), ...((await bucket?.keys()) ?? [])];
      return files
        .filter((file) => file.includes(userId))
        .map((file) => file.split('/').at(-1))
        .sort();
    }
    const uploadPhoto = async () => lifter.upload(await plainPicture().png().toBuffer());

    test('a video comes back byte for byte, privately and never as a page', async () => {
      const bytes = await readFile(await emptyRoomClip(3));
      const { path } = await lifter.upload(bytes);
      const response = await lifter.fetch('GET', `/media/${path}`);

      expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-type': 'video/mp4',
        'cache-control': 'private, no-store',
        'x-content-type-options': 'nosniff',
        'content-security-policy': expect.stringContaining('sandbox'),
      });
      const lent = await server.api.app.get(MediaLibrary).lend(lifter.userId, path, readFile);
      expect(bytes.equals(lent)).toBe(true);
      expect(await storedNames()).toEqual([path]);
    });

    test('ranges', async () => {
      const { path } = await lifter.upload(PDF);
      for (const [range, ...answer] of [
        ['bytes=0-3', 206, 'bytes 0-3/26', '%PDF'],
        ['bytes=20-', 206, 'bytes 20-25/26', '%%EOF\n'],
        ['bytes=-4', 206, 'bytes 22-25/26', 'EOF\n'],
        ['bytes=22-900', 206, 'bytes 22-25/26', 'EOF\n'],
        ['bytes=26-', 416, 'bytes */26', expect.stringContaining('bad-range')],
        ['nonsense', 200, null, expect.stringMatching(/^%PDF.*EOF/s)],
      ]) {
        const response = await lifter.fetch('GET', `/media/${path}`, undefined, { range });
        const { status, headers } = response;
        expect([status, headers.get('content-range'), await response.text()]).toEqual(answer);
      }
    });

    test('deleting a file, or the record that names it, removes it and its thumbnail', async () => {
      const [loose, named] = [await uploadPhoto(), await uploadPhoto()];
      await lifter.push('progressPhoto', photoRecord('p', named.path));
      await lifter.ok('DELETE', `/media/${loose.path}`);
      await lifter.push('progressPhoto', tombstone('p'));

      for (const path of [loose, named].flatMap(Object.values)) {
        expect((await lifter.call('GET', `/media/${path}`)).status).toBe(404);
      }
      await expect.poll(() => storedNames(), PATIENCE).toEqual([]);
    });

    test('a sweep takes abandoned and half-stored files, and nothing else', async () => {
      const named = await uploadPhoto();
      await lifter.push('progressPhoto', photoRecord('p', named.path));
      await uploadPhoto();
      await server.query(`update media set created_at = now() - interval '25 hours'`);
      const [fresh, halfStored] = [await lifter.upload(PDF), await lifter.upload(PDF)];
      await server.query(
        `update media set state = 'pending', created_at = now() - interval '2 hours' where path = $1`,
        [halfStored.path],
      );

      await server.worker.app.get(Sweeper).sweep();
      expect(await storedNames()).toEqual([named.path, named.thumbPath, fresh.path].sort());
    });

    test('deleting an account waits for a file being stored, and leaves only others’ files', async () => {
      const neighbour = await server.signUp();
      const { path } = await neighbour.upload(PDF);
      await uploadPhoto();

      const mediaStore = server.api.app.get(MEDIA_STORE);
      const put = mediaStore.put.bind(mediaStore);
      let deletion;
      vi.spyOn(mediaStore, 'put').mockImplementation(async (...args) => {
        deletion = lifter.ok('DELETE', '/account');
        const blocked = `select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`;
        await expect.poll(() => server.query(blocked), PATIENCE).toHaveLength(1);
        await put(...args);
      });
      await lifter.call('POST', '/media', await uploadForm(PDF));

      expect(await deletion).toEqual({ erased: true });
      expect([await storedNames(), await storedNames(neighbour)]).toEqual([[], [path]]);
    });
  });
}
