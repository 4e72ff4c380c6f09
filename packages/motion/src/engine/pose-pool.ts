import pLimit from 'p-limit';
import type { FindPeople } from '../pose/estimator';
import type { Person } from '../pose/read-heads';
import { Subprocess } from './subprocess';

/** Shares frames out among model processes. They keep no state, so any one gives the same answer. */
export function startPosePool(modelFile: string, processes: number): FindPeople {
  const models = Array.from(
    { length: processes },
    () => new Subprocess<Parameters<FindPeople>, Person[]>(['pose', modelFile]),
  );
  // Two turns each, so that a process's next frame is on its way while it works.
  const free = [...models, ...models];
  const limit = pLimit(free.length);
  return (frame, crop, signal) =>
    limit(async () => {
      signal?.throwIfAborted();
      const idleAt = free.findIndex((model, at) => free.lastIndexOf(model) !== at);
      const [model] = free.splice(Math.max(0, idleAt), 1);
      if (!model) throw new Error('No pose process is free.');
      try {
        return await model.call([frame, crop]);
      } finally {
        free.push(model);
      }
    });
}
