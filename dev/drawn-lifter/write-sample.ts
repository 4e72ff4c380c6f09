// `npm run sample`: a squat to upload when there is no gym at hand.
import { copyFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { drawnClip } from './clip';

const file = resolve(import.meta.dirname, '../../.data/sample-squat.mp4');
const clip = await drawnClip({
  lift: 'squat',
  reps: 5,
  faults: { shortRange: 0.7 },
  faultReps: [4, 5],
});
await copyFile(clip, file);
console.log(`Five squats, the last two cut high: ${file}`);
