import { LIFT_LABELS } from '../../contracts';
import { formatDay } from '../../dates';
import { AI_ESTIMATE } from '../../form-changes';
import { formScores, formScoresByLift, type FormScore } from '../../training';
import { countOf, formatNumber } from '../../units';
import { smallCharts } from '../charts/line-chart';
import { stats } from '../parts/figures';
import { formCheckCard } from '../parts/form-check-card';
import { latest, section, shownOf } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

const MOST_CARDS = 10;

const scoreFigure = (label: string, score: FormScore | undefined) => ({
  label,
  value: score && String(score.value),
  unit: score && (score.estimated ? AI_ESTIMATE : LIFT_LABELS[score.liftType]),
  remark: score && formatDay(score.date),
});

function overview(scores: readonly FormScore[]) {
  const measured = scores.filter(({ estimated }) => !estimated);
  const estimates = scores.length - measured.length;
  const total = measured.reduce((sum, { value }) => sum + value, 0);
  return stats([
    {
      label: 'Form checks',
      value: formatNumber(scores.length),
      remark: estimates > 0 && `With ${countOf(estimates, AI_ESTIMATE)}`,
    },
    scoreFigure('Latest', scores.at(-1)),
    scoreFigure('Best measured', measured.sort((a, b) => b.value - a.value)[0]),
    { label: 'Average measured', value: measured[0] && formatNumber(total / measured.length, 0) },
  ]);
}

function trends(sources: Sources) {
  const charts = formScoresByLift(sources.analyses).map(({ liftType, scores }) => ({
    title: LIFT_LABELS[liftType],
    figure: countOf(scores.length, 'form check'),
    points: scores,
    span: [Math.min(50, ...scores.map(({ value }) => value)), 100] as const,
  }));
  return smallCharts(sources, charts);
}

export const formChecks: Chapter = {
  title: 'Form checks',
  about: 'Scores, stills and main findings',
  async write(sources) {
    const scores = formScores(sources.analyses);
    if (!scores.length) return [];
    const shown = latest(scores, MOST_CARDS).flatMap(
      ({ analysisId }) => sources.analyses.find(({ id }) => id === analysisId) ?? [],
    );
    const cards = await Promise.all(shown.map((analysis) => formCheckCard(analysis, sources)));
    const key = scores.some(({ estimated }) => estimated) && `A hollow dot is an ${AI_ESTIMATE}`;
    return [
      ...overview(scores),
      ...section('Scores over time', key, trends(sources)),
      ...section('Findings', shownOf('latest', shown, scores), cards),
    ];
  },
};
