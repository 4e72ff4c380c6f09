// Telling people apart from their joints alone.
import { JOINTS, type LiftType } from '@midfoot/shared';
import { distance } from '../scoring/body/geometry';
import { jointOf, type Part } from '../scoring/body/pose';
import { clamp, least, mean, most } from '../scoring/series';
import type { Keypoint, Point } from '../tracks';
import type { Size } from '../video/picture-filters';

/** Below this score the model is guessing. */
export const SEEN = 0.2;
const FIRST_BODY_JOINT = JOINTS.indexOf('leftShoulder');

const sidesOf = (joints: Keypoint[], part: Part) =>
  [jointOf({ joints }, 'left', part), jointOf({ joints }, 'right', part)] as const;

export const along = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Between the left and right joint, nearer the surer one. */
export function middleOf(joints: Keypoint[], part: Part): Keypoint {
  const [left, right] = sidesOf(joints, part);
  const share = right.score / (left.score + right.score || 1);
  return {
    ...along(left, right, share),
    score: Math.max(left.score, right.score),
  };
}

/** The trunk's length, judged from whichever part of the body is least foreshortened. */
export function bodySize(joints: Keypoint[]): number {
  const span = (a: Keypoint, b: Keypoint) =>
    Math.min(a.score, b.score) > SEEN ? distance(a, b) : 0;
  const [hip, knee] = [middleOf(joints, 'hip'), middleOf(joints, 'knee')];
  return Math.max(
    1,
    distance(middleOf(joints, 'shoulder'), hip),
    span(hip, knee) * 1.2,
    span(knee, middleOf(joints, 'ankle')) * 1.2,
    span(...sidesOf(joints, 'shoulder')) * 1.3,
  );
}

/** How sure the model is of the better-seen half of the body: a plate may hide the rest. */
export function presence(joints: Keypoint[]): number {
  const scores = joints.slice(FIRST_BODY_JOINT).map(({ score }) => score);
  return mean(scores.sort((a, b) => b - a).slice(0, scores.length / 2));
}

/** From 0 to 1: whether these can be one person, seen so many seconds apart. */
export function likeness(a: Keypoint[], b: Keypoint[], apartSec: number): number {
  const sizes = [bodySize(a), bodySize(b)];
  const reach = Math.min(...sizes) * (0.3 + 0.7 * Math.min(Math.abs(apartSec), 1.5));
  let near = 0;
  let weights = Number.EPSILON;
  for (const part of ['shoulder', 'hip', 'knee', 'ankle'] as const) {
    const [from, to] = [middleOf(a, part), middleOf(b, part)];
    const weight = Math.min(from.score, to.score);
    near += weight / (1 + (distance(from, to) / reach) ** 2);
    weights += weight;
  }
  const sizeMatch = Math.min(1, (1.25 * Math.min(...sizes)) / Math.max(...sizes));
  return (near / weights) * sizeMatch ** 2;
}

/** Whether every joint lies on its way from one pose to another, wherever both show it. */
export function liesBetween(joints: Keypoint[], before: Keypoint[], after: Keypoint[]): boolean {
  const longestDetour = bodySize(joints) * 0.22;
  return joints.every((joint, at) => {
    const [from = joint, to = joint] = [before[at], after[at]];
    const detour = distance(from, joint) + distance(joint, to) - distance(from, to);
    return (
      at < FIRST_BODY_JOINT || Math.min(from.score, to.score) < 1.5 * SEEN || detour < longestDetour
    );
  });
}

/** From 0 to 1. Through a rep a lifter's feet stay put, and their weight stays over them. */
export function leftTheSpot(a: Keypoint[], b: Keypoint[]): number {
  const feet = (joints: Keypoint[]) =>
    sidesOf(joints, 'ankle').filter(({ score }) => score > 2 * SEEN);
  const steps = feet(a).flatMap((from) => feet(b).map((to) => distance(from, to)));
  const sway = mean(
    (['shoulder', 'hip', 'knee'] as const).map((part) => middleOf(b, part).x - middleOf(a, part).x),
  );
  const nearerTheCamera = bodySize(b) - bodySize(a);
  return clamp(
    (most([least(steps), Math.abs(sway), nearerTheCamera]) / bodySize(a) - 0.15) / 0.2,
    0,
    1,
  );
}

/** What is known of a clip before anyone is found in it. */
export interface Scene extends Size {
  liftType: LiftType;
}

export const hasHandsUp = (joints: Keypoint[]) =>
  middleOf(joints, 'wrist').y < middleOf(joints, 'shoulder').y + bodySize(joints) / 10;

/** How much this person looks like the one being filmed: large, plain to see and central. */
export function prominence(joints: Keypoint[], { width, liftType }: Scene): number {
  const size = bodySize(joints);
  const offCentre = Math.min(1, Math.abs((2 * middleOf(joints, 'hip').x) / width - 1));
  const posture = liftType === 'bench' && !hasHandsUp(joints) ? 0.2 : 1;
  const sureness = Math.min(1, presence(joints) / 0.7) ** 2;
  return size * sureness * (1 - 0.6 * offCentre ** 2) * posture;
}
