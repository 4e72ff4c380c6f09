import type { Keypoint } from '../tracks';
import { type Frame, planesOf } from '../video/frame';
import { bodySize, middleOf } from './likeness';

/** In trunk lengths, around the middle of the body. */
const BESIDE = 0.35;
const ABOVE_SHOULDERS = 0.8;
const GREY = 128;

/** A copy of the frame with a grey pillar where someone stands. An outline would still be a person. */
export function paintOver(frame: Frame, joints: Keypoint[]): Frame {
  const painted = { ...frame, planes: new Uint8Array(frame.planes) };
  const trunk = bodySize(joints);
  const [shoulder, hip] = [middleOf(joints, 'shoulder'), middleOf(joints, 'hip')];
  for (const { width, height, values } of planesOf(painted)) {
    const inPlane = (place: number) => Math.max(0, Math.round((place * width) / frame.width));
    const left = inPlane(Math.min(shoulder.x, hip.x) - BESIDE * trunk);
    const right = inPlane(Math.max(shoulder.x, hip.x) + BESIDE * trunk);
    const bottom = Math.min(height, inPlane(middleOf(joints, 'ankle').y));
    for (let row = inPlane(shoulder.y - ABOVE_SHOULDERS * trunk); row < bottom; row++) {
      values.subarray(row * width, (row + 1) * width).fill(GREY, left, right);
    }
  }
  return painted;
}
