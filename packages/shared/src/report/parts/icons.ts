import { MARK } from '../../brand';
import { markup } from '../markup';

const { letter, strokeWidth, plate } = MARK;

export const mark = markup`<svg width="30" height="30" viewBox="0 0 100 100" fill="none" stroke="currentColor" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
  <path d="${letter}"/><circle cx="${plate.cx}" cy="${plate.cy}" r="${plate.r}"/>
</svg>`;

export const tick = (
  done: boolean,
) => markup`<svg width="18" height="18" fill="none" stroke-width="1.5">
  <circle cx="9" cy="9" r="8" style="${done ? 'fill:var(--good)' : 'stroke:var(--bar)'}"/>
  ${done && markup`<path d="M5.5 9.3l2.4 2.4 4.6-5" stroke="#fff" stroke-linecap="round"/>`}
</svg>`;

export const medal = (earned: boolean) => markup`<svg width="52" height="52">
  <circle cx="26" cy="26" r="26" style="fill:var(--${earned ? 'medal' : 'field'})"/>
  <path d="M26 13l3.8 8.3 9 1-6.7 6.2 1.8 8.9-7.9-4.5-7.9 4.5 1.8-8.9-6.7-6.2 9-1z" style="fill:var(--${earned ? 'gold' : 'bar'})"/>
</svg>`;
