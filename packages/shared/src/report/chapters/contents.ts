import { bodyLength, distance, listOf, weight } from '../../units';
import { markup } from '../markup';
import { chapterAnchor } from '../parts/text';
import type { Sources } from '../sources';

interface Entry {
  number: number;
  title: string;
  about: string;
  page: number;
}

const entry = ({ number, title, about, page }: Entry) =>
  markup`<a class="row entry" tabindex="-1" href="#${chapterAnchor(number)}">
    <b class="accent" style="width:14px">${number}</b>
    <div class="grow"><b style="font-size:16px">${title}</b><br><small>${about}</small></div>
    <span>${page}</span>
  </a>`;

export function contents(entries: readonly Entry[], { units }: Sources) {
  const unitNames = listOf([weight, distance, bodyLength].map(({ unit }) => unit(units)));
  const terms = {
    'Sets and volume':
      'Only ticked work sets count: no warm-ups or misses. Volume is weight × reps.',
    'Estimated 1RM':
      'Weight × (1 + reps ÷ 30), from sets of 1 to 12 reps. A PR beats every earlier estimate for its lift, in this range or before it.',
    'Form scores':
      'Measured from video, from 0 to 100. Where too little could be measured, the score is marked as an AI estimate. Neither is medical advice.',
    'Units and lists': `Figures are in ${unitNames}. A long list is shortened, and says so beside its heading. Totals cover the whole range.`,
  };
  return markup`<div class="opening" style="height:76px;padding-top:18px"><h2>Contents</h2></div>
    ${entries.map(entry)}
    <p class="caps" style="margin-top:56px">Reading this report</p>
    <div class="terms">
      ${Object.entries(terms).map(([term, meaning]) => markup`<div><b>${term}</b><p class="soft">${meaning}</p></div>`)}
    </div>`;
}
