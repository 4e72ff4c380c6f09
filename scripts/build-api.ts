// Bundles the server into apps/api/dist. Only the project's own code is bundled.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';

const root = join(import.meta.dirname, '..');
const outdir = join(root, 'apps/api/dist');

const librariesStayOutside: Plugin = {
  name: 'libraries-stay-outside',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@midfoot/') ? undefined : { external: true },
    ),
};

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: [
    './apps/api/src/entries/api.ts',
    './apps/api/src/entries/worker.ts',
    './apps/api/src/entries/api-and-worker.ts',
    './apps/api/src/media/heic-process.ts',
    './packages/motion/src/engine/motion-process.ts',
  ],
  // One flat folder, because a child process's file is looked for beside its parent's.
  entryNames: '[name]',
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  plugins: [librariesStayOutside],
  logLevel: 'warning',
});
