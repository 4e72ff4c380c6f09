import { LIFT_LABELS, scoreBand, type FormAnalysis, type MeasuredCheck } from '../../contracts';
import { formatDay } from '../../dates';
import {
  AI_ESTIMATE,
  describeFilmedSet,
  faultsOf,
  figureOf,
  isEstimated,
} from '../../form-changes';
import { capitalize, countOf, dotted } from '../../units';
import { markup } from '../markup';
import { heightOf, TEXT_AREA, type Block } from '../pages';
import { picture } from './figures';
import { LINE_HEIGHT, wrapped } from './text';
import type { Sources } from '../sources';

const STILL_SIDE = 136;
const TEXT_WIDTH = TEXT_AREA.width - STILL_SIDE - 20;
const TITLE_HEIGHT = 48;
const PADDING = 30;
const FINDING_GAP = 6;
const MOST_FAULTS = 3;

function finding(title: string, tone: string, ...sentences: (string | null | undefined)[]) {
  const lines = sentences.flatMap((text) => (text ? wrapped(text, TEXT_WIDTH, 4, 'soft') : []));
  return {
    height: FINDING_GAP + LINE_HEIGHT + heightOf(lines),
    content: markup`<p class="clip" style="margin-top:${FINDING_GAP}px"><b class="${tone}">${title}</b></p>${lines.map(({ content }) => content)}`,
  };
}

function fault({ id, title, result, evidence, ...check }: MeasuredCheck, { cues }: FormAnalysis) {
  const cue = cues.find(({ checkId }) => checkId === id);
  return finding(
    `${title}: ${result} fault`,
    result === 'major' ? 'bad' : 'caution',
    check.finding,
    evidence && `${evidence.label}: ${figureOf(evidence)}. Target: ${evidence.target}.`,
    cue && `Cue: ${cue.text}`,
  );
}

function mainFindings(analysis: FormAnalysis) {
  if (isEstimated(analysis)) return [finding('The AI’s view, not measured', '', analysis.summary)];
  const faults = faultsOf(analysis.measurement);
  if (!faults.length) return [finding('No fault measured', 'good', analysis.summary)];
  const others = faults.slice(MOST_FAULTS).map(({ title }) => title);
  return [
    ...faults.slice(0, MOST_FAULTS).map((check) => fault(check, analysis)),
    ...(others.length
      ? [finding(countOf(others.length, 'more fault'), '', others.join(', '))]
      : []),
  ];
}

/** One form check: its still, its score and the faults that cost the most. */
export async function formCheckCard(analysis: FormAnalysis, sources: Sources): Promise<Block> {
  const { liftType, date, thumbPath, score = 0 } = analysis;
  const lift = LIFT_LABELS[liftType];
  const still = thumbPath && (await sources.readPicture(thumbPath));
  const findings = mainFindings(analysis);
  const textHeight = TITLE_HEIGHT + heightOf(findings);
  const verdict = isEstimated(analysis) ? AI_ESTIMATE : capitalize(scoreBand(score));
  return {
    gap: 6,
    height: Math.max(STILL_SIDE, textHeight) + PADDING,
    content: markup`<div class="card">
      ${picture(still, `A still of the ${lift.toLowerCase()}`, STILL_SIDE, STILL_SIDE)}
      <div class="grow">
        <p class="line"><b class="grow" style="font-size:16px">${lift}</b><span class="figure">${score} <small>${verdict}</small></span></p>
        <p class="faint">${dotted(formatDay(date), describeFilmedSet(analysis, sources.units))}</p>
        ${findings.map(({ content }) => content)}
      </div>
    </div>`,
  };
}
