// The entry point of the engine's child processes. One measures clips and holds their frames, away
// from the server's event loop. It starts the others, which each run the pose model.
import type { FindPeople } from '../pose/estimator';
import type { MeasureRequest } from './engine';
import { answerCalls } from './subprocess';

const [role, modelFile = '', processes] = process.argv.slice(2);

if (role === 'pose') {
  const { loadPoseModel } = await import('../pose/estimator');
  const findPeople = await loadPoseModel(modelFile);
  answerCalls((input: Parameters<FindPeople>) => findPeople(...input));
} else {
  const { startPosePool } = await import('./pose-pool');
  const findPeople = startPosePool(modelFile, Number(processes));
  const { measureClip } = await import('./measure-clip');
  answerCalls(({ file, liftType }: MeasureRequest, signal) =>
    measureClip(file, liftType, findPeople, signal),
  );
}
