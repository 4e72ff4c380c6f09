import type { Units } from '../../contracts';
import { formatDay } from '../../dates';
import {
  BODY_METRICS,
  bodyQuantity,
  bodySeries,
  changeOver,
  changePerWeek,
  datedWithin,
  trendOf,
  withStartingWeight,
  type DatedValue,
} from '../../training';
import { bodyLength, capitalize, formatChange, formatNumber, weight } from '../../units';
import { lineChart, smallCharts } from '../charts/line-chart';
import { markup } from '../markup';
import { TEXT_AREA } from '../pages';
import { hero, stats } from '../parts/figures';
import { table } from '../parts/table';
import { section } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

const CHART_HEIGHT = 220;

/** Each metric that was measured in the range. A trend carries on from the readings before it. */
function measuredMetrics({ ever, profile, from, to, units }: Sources) {
  const entries = withStartingWeight(ever.bodyEntries, profile);
  return BODY_METRICS.map((metric) => {
    const series = bodySeries(entries, metric);
    const toAxis = ({ date, value }: DatedValue) => ({
      date,
      value: bodyQuantity(metric).fromStored(value, units),
    });
    const trend = datedWithin(trendOf(series), from, to);
    return { metric, readings: datedWithin(series, from, to), trend, toAxis };
  }).filter(({ readings }) => readings.length);
}
type Measured = ReturnType<typeof measuredMetrics>[number];

function weightFigures({ readings, trend }: Measured, units: Units) {
  const reading = (point?: DatedValue) =>
    point && { ...weight.figure(point.value, units), remark: formatDay(point.date) };
  const change = (kg: number | null, decimals: number) =>
    kg === null ? {} : weight.change(kg, units, decimals);
  return [
    hero({ label: 'Latest weight', ...reading(readings.at(-1)) }),
    ...stats([
      { label: 'First', ...reading(readings[0]) },
      { label: 'Trend', ...reading(trend.at(-1)) },
      { label: 'Change', ...change(changeOver(readings), 1) },
      { label: 'Per week', ...change(changePerWeek(readings), 2) },
    ]),
  ];
}

function weightChart({ readings, trend, toAxis }: Measured, range: Sources) {
  const frame = { label: 'Body weight', range, width: TEXT_AREA.width, height: CHART_HEIGHT };
  const content = lineChart(frame, { points: readings.map(toAxis), trend: trend.map(toAxis) });
  return { gap: 8, height: CHART_HEIGHT, content };
}

function measurements(sites: readonly Measured[], sources: Sources) {
  const { units } = sources;
  const length = (point?: DatedValue) => point && bodyLength.format(point.value, units);
  const change = ({ readings }: Measured) => {
    const cm = changeOver(readings);
    return cm !== null && markup`<b>${formatChange(bodyLength.fromStored(cm, units))}</b>`;
  };
  const charts = sites
    .filter(({ readings }) => readings.length > 2)
    .map(({ metric, readings, toAxis }) => ({
      title: capitalize(metric),
      figure: length(readings.at(-1)),
      points: readings.map(toAxis),
    }));
  return [
    ...table(sites, [
      { title: 'Site', text: ({ metric }) => capitalize(metric) },
      { title: 'Readings', width: 90, cell: ({ readings }) => formatNumber(readings.length) },
      { title: 'First', width: 100, cell: ({ readings }) => length(readings[0]) },
      { title: 'Latest', width: 100, cell: ({ readings }) => length(readings.at(-1)) },
      { title: 'Change', width: 100, cell: change },
    ]),
    ...smallCharts(sources, charts),
  ];
}

export const body: Chapter = {
  title: 'Body',
  about: 'Weight and measurements',
  write(sources) {
    const metrics = measuredMetrics(sources);
    if (!metrics.length) return [];
    const weighed = metrics.find(({ metric }) => metric === 'weight');
    const sites = metrics.filter((measured) => measured !== weighed);
    const key = `Dots are weigh-ins in ${weight.unit(sources.units)}, and the line is their trend`;
    return [
      ...(weighed ? weightFigures(weighed, sources.units) : []),
      ...section('Weight', key, weighed ? [weightChart(weighed, sources)] : []),
      ...section('Measurements', false, measurements(sites, sources)),
    ];
  },
};
