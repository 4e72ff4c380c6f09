import { scaleLinear } from 'd3-scale';
import { arc } from 'd3-shape';
import { markup } from '../markup';
import type { PeriodTotals } from './periods';

const RADIUS = { plate: 150, bars: 162, whole: 280 };

/** A weight plate ringed by a bar for each period, clockwise from the top. */
export function plateChart(label: string, { totals, highest }: PeriodTotals) {
  const reach = scaleLinear([0, highest || 1], [RADIUS.bars + 4, RADIUS.whole - 8]);
  const angle = scaleLinear([0, totals.length], [0, 2 * Math.PI]);
  const wedge = arc().cornerRadius(3).padRadius(RADIUS.bars).digits(1);
  const bars = totals.map(({ value }, index) => {
    const outline = wedge({
      innerRadius: RADIUS.bars,
      outerRadius: reach(value),
      startAngle: angle(index),
      endAngle: angle(index + 1),
      padAngle: Math.min(0.05, angle(0.45)),
    });
    const fill = value ? (value === highest ? 'leaf' : 'ink') : 'line';
    return markup`<path d="${outline}" style="fill:var(--${fill})"/>`;
  });
  const side = RADIUS.whole * 2;
  return markup`<svg role="img" aria-label="${label}" width="${side}" height="${side}">
    <g transform="translate(${RADIUS.whole} ${RADIUS.whole})">
      ${bars}
      <circle r="${RADIUS.plate}" style="fill:var(--lime)"/>
      <g fill="none" stroke-width="1.5" style="stroke:var(--leaf)"><circle r="128"/><circle r="58"/></g>
      <circle r="27" fill="#fff" stroke-width="16" style="stroke:var(--ink)"/>
    </g>
  </svg>`;
}
