import { curveMonotoneX, line } from 'd3-shape';
import type { DatedValue } from '../../training';
import { markup, type Content } from '../markup';
import { columnWidth, grid } from '../parts/figures';
import type { DayRange } from '../sources';
import { axes, type ChartFrame, type Span } from './axes';

interface Point extends DatedValue {
  isRecord?: boolean;
  estimated?: boolean;
}

interface Series {
  /** From the earliest, and at least one. */
  points: readonly Point[];
  /** Drawn as the line, with the points faint around it. */
  trend?: readonly DatedValue[];
  /** The value axis, where it is not to fit the points. */
  span?: Span;
}

function valueSpan({ points, trend = [] }: Series): Span {
  const values = [...points, ...trend].map(({ value }) => value).sort((a, b) => a - b);
  const [least = 0, most = 0] = [values[0], values.at(-1)];
  const room = Math.max((most - least) * 0.05, most * 0.01, 0.5);
  return [Math.max(0, least - room), most + room];
}

/** PRs are gold. Estimates are hollow, and the line passes them by. */
export function lineChart(frame: ChartFrame, series: Series) {
  const { points } = series;
  const trend = points.length > 1 ? series.trend : undefined;
  const { x, y, draw } = axes(frame, series.span ?? valueSpan(series));
  const isDense = points.length > frame.width / 10;
  const path = line<DatedValue>(
    ({ date }) => x(date),
    ({ value }) => y(value),
  ).digits(1);
  const curve = trend
    ? path.curve(curveMonotoneX)(trend)
    : path(points.filter(({ estimated }) => !estimated));

  const dots = points.map(({ date, value, isRecord, estimated }) => {
    const kind = (isRecord && 'record') || (estimated && 'estimate') || (trend && 'quiet');
    if (isDense && !kind) return false;
    const radius = (isRecord || estimated ? 3.4 : 2.4) * (isDense ? 0.65 : 1);
    return markup`<circle class="dot ${kind}" cx="${x(date)}" cy="${y(value)}" r="${radius}"/>`;
  });
  const fine = !trend && points.length > frame.width / 3;
  const stroke = markup`<path class="curve" d="${curve}" style="${fine && 'stroke-width:0.75'}"/>`;
  return draw(trend ? [dots, stroke] : [stroke, dots]);
}

interface SmallChart extends Series {
  title: string;
  figure: Content;
}

const SMALL_HEIGHT = 128;

/** Titled charts, two to a row. */
export function smallCharts(range: DayRange, charts: readonly SmallChart[]) {
  const size = { width: columnWidth(2), height: SMALL_HEIGHT };
  const cells = charts.map(
    ({ title, figure, ...series }) =>
      markup`<p class="line" style="height:22px"><b class="grow clip">${title}</b><span class="soft">${figure}</span></p>
        ${lineChart({ label: title, range, ...size }, series)}`,
  );
  return grid(2, SMALL_HEIGHT + 22, cells);
}
