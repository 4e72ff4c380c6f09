import { chronologically, formatDay, shiftDay } from '../../dates';
import {
  badgeStandings,
  goalDoneOn,
  POINT_RULES,
  totalPoints,
  type BadgeStanding,
} from '../../training';
import { dotted, formatNumber } from '../../units';
import { markup } from '../markup';
import { grid, hero } from '../parts/figures';
import { medal, tick } from '../parts/icons';
import { table } from '../parts/table';
import { section, shownOf } from '../parts/text';
import type { Sources } from '../sources';
import type { Chapter } from './chapter';

const MOST_GOALS = 40;

/** The goals done in the range, newest first, and then those still open at its end. */
function goalsInRange({ ever, from, to }: Sources) {
  // A goal has only the instant of its making, so the range's last day ends wherever it ends last.
  const rangeEnd = `${shiftDay(to, 1)}T12:00:00.000Z`;
  return ever.goals
    .flatMap((goal) => {
      const day = goal.done ? goalDoneOn(goal) : undefined;
      const doneOn = day && day <= to ? day : undefined;
      const belongs = doneOn ? doneOn >= from : (goal.createdAt ?? goal.updatedAt) < rangeEnd;
      return belongs ? { text: goal.text, doneOn } : [];
    })
    .sort((a, b) => chronologically(b.doneOn ?? '', a.doneOn ?? ''));
}

/** The five badges as they stood on the range's last day. */
function badgesAtEnd({ ever, to }: Sources) {
  const earnedByThen = badgeStandings(ever, ever.badges, to)
    .filter(({ earnedOn }) => earnedOn && earnedOn <= to)
    .map(({ code }) => code);
  const facts = {
    pointEvents: ever.pointEvents.filter(({ date }) => date <= to),
    analyses: ever.analyses.filter(({ date }) => date <= to),
  };
  const earned = ever.badges.filter(({ code }) => earnedByThen.includes(code));
  return badgeStandings(facts, earned, to);
}

const badge = ({ title, earnedOn, reached, target }: BadgeStanding) =>
  markup`<div class="badge">
    ${medal(Boolean(earnedOn))}
    <p class="clip"><b>${title}</b></p>
    <small>${earnedOn ? formatDay(earnedOn) : `Locked · ${reached} of ${target}`}</small>
  </div>`;

function pointsBySource({ pointEvents }: Sources) {
  const rows = Object.entries(POINT_RULES)
    .map(([source, rule]) => ({
      ...rule,
      events: pointEvents.filter((event) => event.source === source),
    }))
    .filter(({ events }) => events.length);
  return table(rows, [
    { title: 'For', text: ({ reason }) => reason },
    { title: 'Times', width: 90, cell: ({ events }) => formatNumber(events.length) },
    { title: 'Each', width: 90, cell: ({ points }) => points },
    {
      title: 'Points',
      width: 90,
      cell: ({ events }) => markup`<b>${formatNumber(totalPoints(events))}</b>`,
    },
  ]);
}

function checklist(goals: ReturnType<typeof goalsInRange>) {
  const shown = goals.slice(0, MOST_GOALS);
  const done = `${goals.filter(({ doneOn }) => doneOn).length} done in this range`;
  return section(
    'Goals',
    dotted(shownOf('first', shown, goals), done),
    table(shown, [
      { title: '', width: 18, cell: ({ doneOn }) => tick(Boolean(doneOn)) },
      { title: 'Goal', text: ({ text }) => text },
      { title: 'Done', width: 90, cell: ({ doneOn }) => (doneOn ? formatDay(doneOn) : 'Open') },
    ]),
  );
}

export const goalsAndBadges: Chapter = {
  title: 'Goals and badges',
  about: 'What was aimed for, and earned',
  write(sources) {
    const { pointEvents, ever, to } = sources;
    const goals = goalsInRange(sources);
    if (!goals.length && !pointEvents.length) return [];
    const earned = totalPoints(pointEvents);
    const pointsByThen = totalPoints(ever.pointEvents.filter(({ date }) => date <= to));
    return [
      hero({
        label: 'Points earned',
        value: formatNumber(earned),
        remark: pointsByThen > earned && `${formatNumber(pointsByThen)} in all by ${formatDay(to)}`,
      }),
      ...checklist(goals),
      ...section('Badges', false, grid(5, 100, badgesAtEnd(sources).map(badge))),
      ...section('Points', false, pointsBySource(sources)),
    ];
  },
};
