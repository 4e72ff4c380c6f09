import type { LiftType } from '@midfoot/shared';
import type { Crop, FindPeople } from '../pose/estimator';
import type { Person } from '../pose/read-heads';
import type { PoseFrame } from '../tracks';
import { type Frame, nearestTo, planesOf, sample } from '../video/frame';
import { type Outfit, outfitOf } from './outfit';
import { paintOver } from './paint-over';

/** A person in one of the decoded frames. */
export interface Sighting extends Person, PoseFrame {
  index: number;
  outfit: Outfit;
}

const STAYS_PUT_SEC = 0.4;
const PROBES_A_SIDE = 48;
/** More than a camera's noise, out of 255. */
const VISIBLE_CHANGE = 16;
const STILL_SHARE = 0.004;

function brighterOnTheRight(frame: Frame): boolean {
  const [{ values, width }] = planesOf(frame);
  let balance = 0;
  for (let at = 0; at < values.length; at++) {
    balance += (values[at] ?? 0) * ((at % width) - (width - 1) / 2);
  }
  return balance > 0;
}

/** A clip's frames, and the pose model to look at them with. */
export class Reel {
  readonly width: number;
  readonly height: number;
  /**
   * The model answers a little differently for a mirror image. Showing it every clip with the
   * brighter side on the left makes a selfie camera's clip measure the same as a back camera's.
   */
  readonly mirrored: boolean;

  constructor(
    readonly frames: Frame[],
    readonly durationSec: number,
    readonly liftType: LiftType,
    private readonly findPeople: FindPeople,
    private readonly signal?: AbortSignal,
    private readonly onlookers: Sighting[][] = [],
  ) {
    const first = this.frame(0);
    this.width = first.width;
    this.height = first.height;
    this.mirrored = brighterOnTheRight(this.frame(frames.length >> 1));
  }

  frame(index: number): Frame {
    const frame = this.frames[index];
    if (!frame) throw new RangeError(`The clip has no frame ${index}.`);
    return frame;
  }

  /** The same clip with the person on this trail greyed out. */
  without(trail: Sighting[]): Reel {
    const { frames, durationSec, liftType, findPeople, signal, onlookers } = this;
    return new Reel(frames, durationSec, liftType, findPeople, signal, [...onlookers, trail]);
  }

  /** The people in a crop, surest first. Hiding one lets the model attend to another. */
  async look(index: number, crop: Crop, hidden?: Sighting): Promise<Sighting[]> {
    const frame = this.frame(index);
    const shown = this.onlookers
      .map((trail) => nearestTo(trail, frame.atSec))
      .filter(({ atSec }) => Math.abs(atSec - frame.atSec) < STAYS_PUT_SEC)
      .concat(hidden ?? [])
      .reduce((painted, { joints }) => paintOver(painted, joints), frame);
    const people = await this.findPeople(
      shown,
      { ...crop, mirrored: this.mirrored !== Boolean(crop.mirrored) },
      this.signal,
    );
    return people.map((person) => ({
      ...person,
      index,
      atSec: frame.atSec,
      outfit: outfitOf(frame, person.joints),
    }));
  }

  /** Whether nothing moves inside the crop from one frame through to another. */
  isStill(from: Frame, to: Frame, { x, y, side }: Crop): boolean {
    const [before] = planesOf(from);
    const later = this.frames.filter(({ atSec }) => atSec > from.atSec && atSec <= to.atSec);
    return later.every((frame) => {
      const [after] = planesOf(frame);
      let changed = 0;
      for (let probe = 0; probe < PROBES_A_SIDE ** 2; probe++) {
        const atX = x + (((probe % PROBES_A_SIDE) + 0.5) / PROBES_A_SIDE - 0.5) * side;
        const atY = y + (Math.floor(probe / PROBES_A_SIDE) / PROBES_A_SIDE - 0.5) * side;
        if (Math.abs(sample(after, atX, atY) - sample(before, atX, atY)) > VISIBLE_CHANGE)
          changed++;
      }
      return changed < STILL_SHARE * PROBES_A_SIDE ** 2;
    });
  }
}
