import { skipToken, useQuery } from '@tanstack/react-query';
import { signedTarget, unreachable } from '@/api';
import { useOnline } from '@/platform/network';
import { accountData } from './account-data';

const fileNameOf = (mediaPath: string) => mediaPath.replaceAll('/', '-');

/** Downloads what the API has at `path` into the account's cache, and gives the file's URI. */
export async function downloadToCache(path: string, name: string): Promise<string> {
  if (!useOnline.getState()) throw unreachable();
  const { url, headers } = signedTarget(path);
  return accountData()
    .files.cache.download(name, url, headers)
    .catch((cause: unknown) => {
      throw new Error('The download failed. Check your connection and try again.', { cause });
    });
}

/** A stored file's URI on this device. It is downloaded once, and opens offline from then on. */
export async function mediaUri(mediaPath: string): Promise<string> {
  const name = fileNameOf(mediaPath);
  return (
    (await accountData().files.cache.find(name)) ?? downloadToCache(`/media/${mediaPath}`, name)
  );
}

export const useMediaUri = (mediaPath: string | undefined) =>
  useQuery({
    queryKey: ['media', mediaPath],
    queryFn: mediaPath ? () => mediaUri(mediaPath) : skipToken,
    staleTime: Infinity,
  });

/** Drops the cached files of a record that is being deleted. */
export function forgetMediaOf(record: object = {}): void {
  for (const [field, value] of Object.entries(record)) {
    if (/path$/i.test(field) && typeof value === 'string')
      void accountData().files.cache.remove(fileNameOf(value));
  }
}
