import type { MeasuredRep, Replay } from '../contracts';

export interface StageSize {
  width: number;
  height: number;
}

/** Where the whole picture lies on a stage, which may cut its edges off. */
export interface PicturePlace extends StageSize {
  left: number;
  top: number;
}

/** Room round the joints for the head, the feet and the plates, as a share of the lifter's size. */
const MARGIN = 0.2;
/** Any closer than this, a 720p picture turns soft. */
const MOST_PICTURE_SIDE = 1100;

export function wholePicture(picture: StageSize, stage: StageSize): PicturePlace {
  const scale = Math.min(stage.width / picture.width, stage.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { width, height, left: (stage.width - width) / 2, top: (stage.height - height) / 2 };
}

function extentOf(values: number[]) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, size: most - least };
}

/** Centres `middle` on the stage, as far as that leaves no gap that the picture could fill. */
function startOf(middle: number, length: number, stageLength: number) {
  const spare = stageLength - length;
  return spare > 0 ? spare / 2 : Math.max(spare, Math.min(0, stageLength / 2 - middle * length));
}

/** Zooms in as far as keeps the lifter and the bar in view through every rep. */
export function framedOnLifter(
  replay: Replay,
  reps: readonly MeasuredRep[],
  stage: StageSize,
): PicturePlace {
  const inSet = ({ atSec }: { atSec: number }) =>
    reps.some((rep) => atSec >= rep.startSec && atSec <= rep.endSec);
  const points = [
    ...replay.poses.filter(inSet).flatMap(({ joints }) => joints.filter((joint) => joint !== null)),
    ...(replay.barPath ?? []).filter(inSet).map(({ at }) => at),
  ];
  const whole = wholePicture(replay, stage);
  if (points.length === 0) return whole;

  const across = extentOf(points.map(([x]) => x));
  const down = extentOf(points.map(([, y]) => y));
  const [wide, tall] = [across.size * whole.width, down.size * whole.height];
  const margins = 2 * MARGIN * Math.max(wide, tall);
  const closest = Math.min(
    stage.width / Math.min(whole.width, wide + margins),
    stage.height / Math.min(whole.height, tall + margins),
    MOST_PICTURE_SIDE / Math.max(whole.width, whole.height),
  );
  const zoom = Math.max(1, closest);
  const [width, height] = [whole.width * zoom, whole.height * zoom];
  return {
    width,
    height,
    left: startOf(across.middle, width, stage.width),
    top: startOf(down.middle, height, stage.height),
  };
}
