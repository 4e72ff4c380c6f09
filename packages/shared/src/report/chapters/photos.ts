import { PHOTO_POSES, type ProgressPhoto } from '../../contracts';
import { chronologically, formatDay, isWithin } from '../../dates';
import { bodyWeightNear } from '../../training';
import { capitalize, formatNumber, weight } from '../../units';
import { markup } from '../markup';
import { columnWidth, grid, picture } from '../parts/figures';
import { section } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

const COLUMNS = 3;
const MOST_PER_POSE = 6;
const PHOTO_HEIGHT = 270;
const CAPTION_HEIGHT = 26;

/** The first, the last, and others evenly between them. */
function spread<Item>(items: readonly Item[], most: number): readonly Item[] {
  if (items.length <= most) return items;
  const step = (items.length - 1) / (most - 1);
  const places = Array.from({ length: most }, (_, index) => Math.round(index * step));
  return items.filter((_, place) => places.includes(place));
}

async function captioned({ path, thumbPath, pose, takenAt }: ProgressPhoto, sources: Sources) {
  const jpeg = await sources.readPicture(thumbPath ?? path);
  const kg = bodyWeightNear(sources.ever.bodyEntries, takenAt);
  return markup`${picture(jpeg, `${capitalize(pose)} photo`, columnWidth(COLUMNS), PHOTO_HEIGHT)}
    <p class="line" style="margin-top:6px">
      <b class="grow">${formatDay(takenAt)}</b>
      <span class="soft">${kg !== undefined && weight.format(kg, sources.units)}</span>
    </p>`;
}

export const photos: Chapter = {
  title: 'Photos',
  about: 'Front, side and back over time',
  async write(sources) {
    const taken = sources.ever.photos
      .filter(({ takenAt }) => isWithin(takenAt, sources.from, sources.to))
      .sort((a, b) => chronologically(a.takenAt, b.takenAt));
    const sections = PHOTO_POSES.map(async (pose) => {
      const all = taken.filter((photo) => photo.pose === pose);
      if (!all.length) return [];
      const shown = spread(all, MOST_PER_POSE);
      const cells = await Promise.all(shown.map((photo) => captioned(photo, sources)));
      const aside =
        shown !== all && `${shown.length} of ${formatNumber(all.length)}, from first to last`;
      return section(capitalize(pose), aside, grid(COLUMNS, PHOTO_HEIGHT + CAPTION_HEIGHT, cells));
    });
    return (await Promise.all(sections)).flat();
  },
};
