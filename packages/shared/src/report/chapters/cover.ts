import { trainingTotals } from '../../training';
import { formatNumber } from '../../units';
import { plateChart } from '../charts/plate';
import { volumeByPeriod } from '../charts/volume';
import { markup } from '../markup';
import { stats } from '../parts/figures';
import { mark } from '../parts/icons';
import type { Sources } from '../sources';

const MOST_BARS = 130;

export function cover(sources: Sources, range: string) {
  const { profile, workouts, custom, personalRecords, analyses, cardio } = sources;
  const volume = volumeByPeriod(sources, MOST_BARS);
  const caption = `Volume lifted each ${volume.per}, clockwise from the top`;
  const totals = stats([
    { label: 'Workouts', value: formatNumber(trainingTotals(workouts, custom).workouts) },
    { label: 'Personal records', value: formatNumber(personalRecords.length) },
    { label: 'Form checks', value: formatNumber(analyses.length) },
    { label: 'Cardio sessions', value: formatNumber(cardio.length) },
  ]);
  return markup`<p class="wordmark">${mark}Midfoot</p>
    <h1>Training report</h1>
    <p class="name clip">${profile?.displayName}</p>
    <p class="range">${range}</p>
    <figure>${plateChart(caption, volume)}<small>${volume.highest > 0 && caption}</small></figure>
    <div class="totals">${totals.map(({ content }) => content)}</div>`;
}
