import { readSettings, startApi, startWorker } from '@midfoot/api';
import type { AiClient } from '@midfoot/api/ai';
import { standInAi } from '../../dev/stand-in';
import { ensureModel } from '../../packages/motion/tools/ensure-model';
import { ApiClient, signUp } from './client';
import { createTestStorage } from './test-storage';

interface TestServerOptions {
  ai?: AiClient;
  /** Settings, by their names in the environment. */
  env?: Record<string, string | undefined>;
  /** `false` leaves jobs waiting, and spares starting the pose model. */
  worker?: boolean;
}

/** The real API and worker, in this process, on storage of their own and a free port. */
export async function startTestServer({ ai = standInAi, env, ...options }: TestServerOptions = {}) {
  const storage = await createTestStorage();
  const parts = { settings: readSettings({ ...storage.env, ...env }), ai };
  const api = await startApi(parts);
  ensureModel();
  const worker = options.worker === false ? undefined : await startWorker(parts);
  const url = `http://127.0.0.1:${api.port}`;

  return {
    ...storage,
    url,
    parts,
    /** `api.app.get(RecordStore)` reaches a service. */
    api,
    worker,
    anonymous: new ApiClient(url),
    signUp: (email?: string) => signUp(url, email),
    async close(): Promise<void> {
      await Promise.all([api.close(), worker?.close()]);
      await storage.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
