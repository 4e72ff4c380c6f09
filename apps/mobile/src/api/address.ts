import { servingOrigin } from '@/platform/serving-origin';

/** The API is where the build says it is, or else on the machine that served the app. */
export function apiUrl(path: string): string {
  const given = process.env.EXPO_PUBLIC_API_URL;
  if (given) return given.replace(/\/$/, '') + path;
  if (!servingOrigin) throw new Error('This build has no server address: set EXPO_PUBLIC_API_URL.');
  const port = process.env.EXPO_PUBLIC_API_PORT;
  const { protocol, hostname } = new URL(servingOrigin);
  return (port ? `${protocol}//${hostname}:${port}` : servingOrigin) + path;
}
