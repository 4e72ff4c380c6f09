import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import type { LiftType } from '@midfoot/shared';
import { defaultModelFile } from './files';
import type { MeasuredClip } from './measure-clip';
import { Subprocess } from './subprocess';

export interface MotionEngineOptions {
  /** Another pose model than the one that `npm run model` writes. */
  modelFile?: string;
  /** How many processes run the model. All clips share them, and no result depends on it. */
  processes?: number;
}

export interface MotionEngine {
  /** Rejects with `VideoError` when the file is at fault, and with the signal's reason on abort. */
  measure(file: string, liftType: LiftType, signal?: AbortSignal): Promise<MeasuredClip>;
  close(): Promise<void>;
}

export interface MeasureRequest {
  file: string;
  liftType: LiftType;
}

/** One clip cannot keep more than this busy, and each holds its own copy of the model. */
const MOST_PROCESSES = 8;

export function startMotionEngine({
  modelFile = defaultModelFile(),
  processes = Math.min(availableParallelism(), MOST_PROCESSES),
}: MotionEngineOptions = {}): MotionEngine {
  if (!existsSync(modelFile)) {
    throw new Error(`There is no pose model at ${modelFile}. "npm run model" makes Midfoot's own.`);
  }
  const clips = new Subprocess<MeasureRequest, MeasuredClip>(['clips', modelFile, `${processes}`]);
  return {
    measure: (file, liftType, signal) => clips.call({ file, liftType }, signal),
    close: () => clips.close(),
  };
}
