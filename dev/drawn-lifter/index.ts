export { drawnClip, emptyRoomClip } from './clip';
export { FAULTY_SETS, STYLED_SETS } from './examples';
export type { DrawnSet, Fault, Movement, Style } from './set';
export { drawnBarTravel } from './truth';
export { drawnTracks } from './tracks';
