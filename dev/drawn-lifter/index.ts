export { drawnClip, emptyRoomClip } from './clip';
export type { DrawnSet, Fault, Movement, Style } from './set';
export { strokesOf } from './timeline';
export { drawnTracks } from './tracks';
