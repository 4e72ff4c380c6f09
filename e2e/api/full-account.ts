import { emptyRoomClip } from '../../dev/drawn-lifter';
import { benchWorkout, doneAnalysis, photoRecord, plainPicture, PROFILE } from './samples';
import { storeAsServer } from './store-as-server';

export const OWNED_ID = 'owned';
export const PRIVATE_TEXT = 'for my eyes only';

/** A lifter with logs, files and queued work. Their record of each type has the id `OWNED_ID`. */
export async function fullAccount(server) {
  const lifter = await server.signUp();
  const id = OWNED_ID;
  const { path: videoPath } = await lifter.upload(await emptyRoomClip(3));
  const photo = await lifter.upload(await plainPicture().jpeg().toBuffer());
  await lifter.push('profile', { ...PROFILE, id, goals: [PRIVATE_TEXT] });
  await lifter.push('workout', { ...benchWorkout('2026-03-02', 100), id, notes: PRIVATE_TEXT });
  await lifter.push('progressPhoto', photoRecord(id, photo.path));
  await lifter.ok('POST', '/analyses', { id: 'waiting', videoPath, liftType: 'squat' });
  const { challenges } = await lifter.ok('GET', '/challenges');
  for (const challenge of challenges) await lifter.ok('POST', `/challenges/${challenge.id}/join`);
  await storeAsServer(
    server,
    lifter,
    'formAnalysis',
    doneAnalysis(id, { videoPath, summary: PRIVATE_TEXT }),
  );
  return Object.assign(lifter, { videoPath, photo });
}
