// Which part of a frame to show the model.
import type { Crop } from '../pose/estimator';
import { clamp, mean } from '../scoring/series';
import type { Keypoint } from '../tracks';
import { bodySize, middleOf, type Scene, SEEN } from './likeness';

/**
 * The model prefers upright people, and so a spotter to someone on a bench. Tilted this far toward
 * the lifter's head, the picture favours neither, and the one in the middle wins.
 */
export const BENCH_TILT = Math.PI / 4;

/** The framing that the model was trained on: hips in the middle, and room around the limbs. */
export function cropAround(joints: Keypoint[], { width, height }: Scene): Crop {
  const { x, y } = middleOf(joints, 'hip');
  const reaches = joints
    .filter(({ score }) => score > SEEN)
    .map((joint) => Math.max(Math.abs(joint.x - x), Math.abs(joint.y - y)));
  const longSide = Math.max(width, height);
  const wanted = Math.max(3.4 * bodySize(joints), 2.3 * Math.max(...reaches), longSide / 8);
  const side = Math.min(wanted, longSide * 1.1);
  // In a close shot, the room to give up is what lies outside the frame.
  const slack = (wanted - side) / 2;
  return {
    x: clamp(width / 2, x - slack, x + slack),
    y: clamp(height / 2, y - slack, y + slack),
    side,
  };
}

export function cropBetween(before: Keypoint[], after: Keypoint[], scene: Scene): Crop {
  const crops = [cropAround(before, scene), cropAround(after, scene)];
  const halfway = (field: 'x' | 'y' | 'side') => mean(crops.map((crop) => crop[field]));
  return { x: halfway('x'), y: halfway('y'), side: halfway('side') };
}

/** The same person shown differently enough that the model makes other mistakes. */
export function otherFraming(crop: Crop, joints: Keypoint[], { liftType }: Scene): Crop {
  const lean = (middleOf(joints, 'shoulder').x - middleOf(joints, 'hip').x) / bodySize(joints);
  const tilt = liftType === 'bench' ? lean * BENCH_TILT : 0;
  return { ...crop, side: crop.side * 1.1, tilt, mirrored: true };
}
