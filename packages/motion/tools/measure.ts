// `npm run -s measure -- --lift squat FILE…` prints each clip's measurement as a line of JSON.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { LIFT_TYPES } from '@midfoot/shared';
import { z } from 'zod';
import { startMotionEngine } from '../src/engine/engine';
import { ensureModel } from './ensure-model';

function readArguments() {
  try {
    const options = { lift: { type: 'string' } } as const;
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    return {
      liftType: z.enum(LIFT_TYPES).parse(values.lift),
      files: z.array(z.string()).min(1).parse(positionals),
    };
  } catch {
    console.error(`Usage: npm run -s measure -- --lift ${LIFT_TYPES.join('|')} FILE…`);
    process.exit(2);
  }
}

const { liftType, files } = readArguments();
ensureModel();
const engine = startMotionEngine({ modelFile: process.env.POSE_MODEL_FILE || undefined });
for (const file of files) {
  try {
    // npm runs scripts from the project's root, and says where the command was typed.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    const { measurement } = await engine.measure(path, liftType);
    console.log(JSON.stringify({ file, ...measurement }));
  } catch (cause) {
    const error = cause instanceof Error ? cause.message : String(cause);
    console.error(`${file}: ${error}`);
    console.log(JSON.stringify({ file, view: null, score: null, reps: [], checks: [], error }));
    process.exitCode = 1;
  }
}
await engine.close();
