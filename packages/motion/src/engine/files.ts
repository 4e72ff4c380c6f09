// The two files that the engine opens by name, whether it runs from source or from a bundle.
import { createRequire } from 'node:module';
import { dirname, extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

const { resolve } = createRequire(import.meta.url);

/** Where `npm run model` writes MoveNet Thunder. */
export const defaultModelFile = () =>
  join(dirname(resolve('@midfoot/motion/package.json')), 'movenet-thunder.onnx');

const extension = extname(import.meta.filename);

/** A bundle must be built with motion-process.ts as one more entry point, in the same folder. */
export const PROCESS_FILE = join(import.meta.dirname, `motion-process${extension}`);
export const PROCESS_NODE_ARGS =
  extension === '.ts' ? ['--import', pathToFileURL(resolve('tsx')).href] : [];
