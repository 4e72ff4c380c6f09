import { formatDayRange } from '../dates';
import { dotted } from '../units';
import { body } from './chapters/body';
import { cardio } from './chapters/cardio';
import type { Chapter } from './chapters/chapter';
import { contents } from './chapters/contents';
import { cover } from './chapters/cover';
import { formChecks } from './chapters/form-checks';
import { goalsAndBadges } from './chapters/goals-and-badges';
import { muscles } from './chapters/muscles';
import { photos } from './chapters/photos';
import { strength } from './chapters/strength';
import { summary } from './chapters/summary';
import { workoutLog } from './chapters/workout-log';
import { markup, type Content } from './markup';
import { fillPages, type Block } from './pages';
import { PREVIEW_WIDTH } from './paper';
import { mark } from './parts/icons';
import { chapterOpening, noData } from './parts/text';
import { gatherSources, type ReportInput, type Sources } from './sources';
import { STYLES } from './styles';

const CHAPTERS = [
  summary,
  strength,
  formChecks,
  muscles,
  cardio,
  body,
  photos,
  goalsAndBadges,
  workoutLog,
];

const CONTENTS_PAGE = 2;

// Wherever the report is opened, it can run nothing and fetch nothing.
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

async function writeChapter({ title, about, write }: Chapter, number: number, sources: Sources) {
  const opening = chapterOpening(number, title, about);
  const blocks = await write(sources);
  return { number, title, about, opening, blocks: blocks.length ? blocks : [noData] };
}

const placed = ({ gap, height, content }: Block) =>
  markup`<div class="block" style="margin-top:${gap}px;height:${height}px">${content}</div>`;

/** The whole report as one HTML document of fixed-size pages. `withFonts` readies it for use. */
export async function writeReport(input: ReportInput): Promise<string> {
  const sources = gatherSources(input);
  const chapters = await Promise.all(
    CHAPTERS.filter((chapter) => chapter !== photos || input.withPhotos).map((chapter, index) =>
      writeChapter(chapter, index + 1, sources),
    ),
  );
  const pages = fillPages(chapters.map(({ opening, blocks }) => [opening, ...blocks]));
  const numberOf = (pageIndex: number) => CONTENTS_PAGE + 1 + pageIndex;
  const entries = chapters.map((chapter) => {
    const isOpening = (block: Block) => block.content === chapter.opening.content;
    return { ...chapter, page: numberOf(pages.findIndex(({ blocks }) => blocks.some(isOpening))) };
  });

  const range = formatDayRange(sources.from, sources.to);
  const numbered = (number: number, content: Content) => markup`
    <section class="page">
      ${content}
      <footer>${mark}<span><bdi>${input.profile?.displayName}</bdi></span><span class="grow">${range}</span><b>${number}</b></footer>
    </section>`;

  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${POLICY}">
        <meta name="viewport" content="width=${PREVIEW_WIDTH}">
        <title>${dotted('Midfoot training report', range)}</title>
        <style>${STYLES}</style>
      </head>
      <body>
        <section class="page cover">${cover(sources, range)}</section>
        ${numbered(CONTENTS_PAGE, contents(entries, sources))}
        ${pages.map(({ blocks }, index) => numbered(numberOf(index), blocks.map(placed)))}
      </body>
    </html>`.toString();
}
