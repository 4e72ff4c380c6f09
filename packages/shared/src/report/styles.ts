import { markup } from './markup';
import { TEXT_AREA } from './pages';

// Line heights are in pixels, because each block's stated height is counted from them.
export const STYLES = markup`
  :root {
    --ink: #111114; --soft: #52525c; --faint: #666670; --line: #e2e2e8; --field: #f1f1f4;
    --bar: #b4b4be; --accent: #4f6a08; --lime: #d2f34b; --leaf: #94bd1c; --tint: #eef7d3;
    --good: #2a6b1e; --caution: #9c4606; --bad: #b3242c; --gold: #755c00; --medal: #f5c445;
  }
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  html {
    -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
    font: 13px/18px Inter, system-ui, sans-serif; color: var(--ink);
    text-rendering: geometricPrecision; font-variant-ligatures: none;
  }
  .page { position: relative; width: ${TEXT_AREA.width + 128}px; height: 1022px; margin: 0 auto; padding: 64px 64px 0; overflow: hidden; background: #fff }
  .page + .page { page-break-before: always }
  .block { overflow: hidden }
  footer { position: absolute; top: 1003px; left: 64px; right: 64px; display: flex; align-items: center; gap: 10px; font-size: 11px; color: var(--faint); white-space: nowrap }
  footer svg { width: 14px; height: 14px }
  footer b, footer svg { color: var(--ink) }
  @media screen {
    body { padding-top: 8px }
    .page { height: 1122px; margin-bottom: 28px; border-radius: 10px; box-shadow: 0 0 0 2px #0000001a }
    a { pointer-events: none }
  }

  svg, img { display: block; flex: none }
  h2 { font-size: 34px; line-height: 44px; letter-spacing: -1px }
  h3 { font-size: 16px; line-height: 22px; letter-spacing: -0.2px }
  small { font-size: 11px; font-weight: 400; letter-spacing: 0; color: var(--faint) }
  .caps { font-size: 10px; font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase; color: var(--faint) }
  .soft { color: var(--soft) } .faint { color: var(--faint) } .accent { color: var(--accent) }
  .good { color: var(--good) } .caution { color: var(--caution) } .bad { color: var(--bad) } .gold { color: var(--gold) }
  .line { display: flex; align-items: baseline; gap: 12px; white-space: nowrap }
  .grow { flex: 1; min-width: 0 }
  .clip { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  .wrap { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; overflow-wrap: anywhere; white-space: normal }
  .columns { display: flex; gap: 28px }
  .columns > * { flex: 1; min-width: 0 }
  .opening { height: 100%; border-bottom: 2px solid var(--ink) }
  .empty { border-radius: 10px; background: var(--field); color: var(--soft); line-height: 48px; text-align: center }
  .figure { font-size: 21px; line-height: 28px; font-weight: 700; letter-spacing: -0.5px }
  .figure small { font-size: 12px; line-height: 1 }
  .hero { font-size: 52px; line-height: 60px; font-weight: 700; letter-spacing: -2px }
  .hero small { font-size: 18px; line-height: 1 }
  .figure + p { font-size: 11px }

  .row { display: flex; align-items: center; gap: 12px; height: 100%; border-bottom: 1px solid var(--line); white-space: nowrap }
  .row > * { overflow: hidden; text-overflow: ellipsis }
  .row.caps { border-color: var(--bar) }
  .row.detailed { align-items: flex-start; padding-top: 7px }
  .row.detailed p:first-child { font-weight: 700 }
  .end { text-align: right }
  .card { display: flex; gap: 20px; height: 100%; padding: 14px 0; border-top: 1px solid var(--line) }
  .picture { flex: none; display: flex; align-items: center; justify-content: center; border-radius: 8px; background: var(--field); object-fit: contain }
  .badge { text-align: center }
  .badge svg { margin: 0 auto 8px }

  svg text { font-size: 10px; fill: var(--faint) }
  .grid { stroke: var(--line) }
  .tick { stroke: var(--bar) }
  .curve { fill: none; stroke: var(--accent); stroke-width: 1.75; stroke-linejoin: round; stroke-linecap: round }
  .dot { fill: var(--accent) }
  .dot.quiet { fill: var(--bar) }
  .dot.record { fill: var(--medal); stroke: var(--gold); stroke-width: 0.75 }
  .dot.estimate { fill: #fff; stroke: var(--accent); stroke-width: 1.25 }
  .lifting { fill: var(--leaf) } .cardio { fill: #d9eca0 } .rest { fill: var(--field) }
  svg .date { fill: var(--ink) }
  .key { display: flex; align-items: center; gap: 5px }

  .wordmark { display: flex; align-items: center; gap: 10px; font-size: 20px; font-weight: 700; letter-spacing: -0.5px }
  .cover h1 { margin-top: 64px; font-size: 76px; line-height: 84px; letter-spacing: -3px }
  .cover .name { margin-top: 14px; font-size: 22px; line-height: 32px; font-weight: 700 }
  .cover .range { font-size: 22px; line-height: 32px; color: var(--soft) }
  .cover figure { position: absolute; top: 352px; left: 116px; text-align: center }
  .cover .totals { position: absolute; top: 952px; left: 64px; right: 64px; padding-top: 14px; border-top: 2px solid var(--ink) }
  .entry { height: 58px; gap: 18px; color: inherit; text-decoration: none }
  .terms { display: grid; grid-template-columns: 1fr 1fr; gap: 14px 28px; margin-top: 12px; font-size: 11.5px; line-height: 16px }
`;
