import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shiftDay } from '../dates';
import { set, times, workout } from '../training/test-logs';
import { writeReport } from './book';
import { periodTotals } from './charts/periods';
import { markup } from './markup';
import { fillPages, TEXT_AREA } from './pages';

const MARCH = { fromDate: '2026-03-01', toDate: '2026-03-28' };
const SEEDED = { seed: 1, numRuns: 60 };

const write = (records, more = {}) =>
  writeReport({
    ...MARCH,
    profile: { displayName: 'Ada', units: 'kg' },
    records,
    readPicture: async (path) => `jpeg-of-${path}`,
    ...more,
  });

const read = async (records, more = {}) =>
  (await write(records, more)).replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');

const analysis = (id, more = {}) => ({
  id,
  date: '2026-03-05',
  createdAt: '2026-03-05T10:00:00.000Z',
  liftType: 'squat',
  status: 'done',
  score: 80,
  summary: 'Solid.',
  cues: [],
  ...more,
});

const fault = (title, finding) => ({
  checks: [{ title, finding, result: 'major', pointsLost: 20 }],
  reps: [],
});

test('every chapter of an empty range says so', async () => {
  const outside = ['2026-02-28', '2026-03-29'].map((day) => workout(day, { Squat: times(3) }));
  expect((await read({ workout: outside })).match(/No data in range/g)).toHaveLength(8);
});

test('whatever the lifter or the AI wrote stays text', async () => {
  const text = `"'><script>$&</head>`;
  const date = '2026-03-02';
  const html = await write(
    {
      workout: [workout(date, { [text]: times(1) }, { title: text, notes: text })],
      cardioEntry: [{ id: 'c', date, type: 'run', durationMin: 20, notes: text }],
      goal: [{ id: 'g', text, done: true, doneOn: date }],
      formAnalysis: [
        analysis('a', { summary: text, thumbPath: text }),
        analysis('b', { measurement: fault(text, text) }),
      ],
    },
    { profile: { displayName: text, units: 'kg' } },
  );
  expect(html).not.toMatch(/<script|"'/);
  expect(html).toContain('&#34;&#39;&#62;&#60;script&#62;$&#38;&#60;/head&#62;');
});

test('a PR has to beat the lifts before the range, and later ones are unknown', async () => {
  const text = await read({
    workout: [
      workout('2026-02-01', { Squat: [set(120, 5)] }),
      workout('2026-03-01', { Squat: [set(100, 5), set(300, 5, { warmup: true })] }),
      workout('2026-03-28', { Squat: [set(150, 3)] }),
      workout('2026-03-29', { Squat: [set(200, 3)] }),
    ],
  });
  expect(text).toContain('Workouts 2 Personal records 1');
  expect(text).toContain('Volume lifted 950 kg +58% on the 28 days before');
  expect(text).toContain('Squat 150 kg × 3 165.0 kg +25.0');
});

test('a run keeps its seconds, and makes an active day', async () => {
  const run = { id: 'c', date: '2026-03-02', type: 'run', durationMin: 24.5, distanceKm: 5 };
  expect(await read({ cardioEntry: [run] })).toMatch(/Active days 1 of 28.*Run 24:30 5 km 4:54/);
});

test('an estimate is labelled, and kept out of the measured figures', async () => {
  const text = await read({
    formAnalysis: [
      analysis('a', { measurement: fault('Depth', 'The hips stayed high.') }),
      analysis('b', { score: 95, scoreSource: 'estimated' }),
      analysis('c', { status: 'failed', score: undefined }),
    ],
  });
  expect(text).toMatch(/Latest 95 AI estimate.*Best measured 80.*Average measured 80/);
  expect(text).toMatch(/Squat 95 AI estimate.*Squat 80 Good.*Depth: major fault The hips stayed/);
});

test('muscles are averaged from the first workout of a lifter who began in the range', async () => {
  const legs = workout('2026-03-15', { Squat: times(12) });
  expect(await read({ workout: [legs] })).toContain('Legs 6 Balanced 0 sets');
  const earlier = workout('2025-01-01', { Squat: times(1) });
  expect(await read({ workout: [earlier, legs] })).toContain('Legs 3 Neglected 0 sets');
});

test('goals and badges stand as they did on the last day', async () => {
  const goal = (text, doneOn, createdAt = '2026-01-01T00:00:00.000Z') => ({
    id: text,
    text,
    done: Boolean(doneOn),
    doneOn,
    createdAt,
  });
  const text = await read({
    goal: [
      goal('Old', '2026-02-01'),
      goal('Now', '2026-03-09'),
      goal('Then', '2026-04-01'),
      goal('Unset', undefined, '2026-05-01T00:00:00.000Z'),
    ],
    workout: Array.from({ length: 10 }, (_, day) =>
      workout(shiftDay('2026-03-25', day), { Squat: times(1) }),
    ),
  });
  expect(text).toContain('Goal Done Now 9 Mar 2026 Then Open Badges');
  expect(text).toContain('10 workouts Locked · 4 of 10 First PR 25 Mar 2026');
});

test('photos come only when asked for, and a long run of them keeps its first and last', async () => {
  const progressPhoto = Array.from({ length: 21 }, (_, day) => ({
    id: `p${day}`,
    thumbPath: `p${day}`,
    pose: 'front',
    takenAt: shiftDay(MARCH.fromDate, day),
  }));
  expect(await write({ progressPhoto })).not.toMatch(/jpeg-of|Photos/);
  const html = await write({ progressPhoto }, { withPhotos: true });
  expect(html.match(/(?<=jpeg-of-p)\d+/g)).toEqual(['0', '4', '8', '12', '16', '20']);
  expect(html).toContain('6 of 21');
});

test.each([
  ['2026-03-05', '2026-03-05'],
  ['1970-01-01', '2100-12-31'],
])('charts hold together from %s to %s', async (fromDate, toDate) => {
  const date = '2026-03-05';
  const records = {
    workout: [workout(date, { Squat: times(1) })],
    cardioEntry: [{ id: 'c', date, type: 'run', durationMin: 0 }],
    bodyEntry: [{ id: 'b', date, weightKg: 80, measurements: [{ site: 'arm', cm: 35 }] }],
    formAnalysis: [analysis('a', { score: 0 })],
  };
  expect(await write(records, { fromDate, toDate })).not.toMatch(
    /NaN|Infinity|undefined|(width|height)="-/,
  );
});

describe('for any input', () => {
  test('pages hold every block once, in order, and none overflows or ends on a heading', () => {
    const heading = { gap: 30, height: 24, keepWithNext: true };
    const piece = fc.tuple(
      fc.boolean(),
      fc.record({ gap: fc.nat(30), height: fc.integer({ min: 1, max: 450 }) }),
    );
    const chapter = fc.array(piece, { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(fc.array(chapter, { minLength: 1 }), (drawn) => {
        let count = 0;
        const chapters = drawn.map((pieces) =>
          pieces
            .flatMap(([headed, block]) => (headed ? [heading, block] : block))
            .map((block) => ({ ...block, content: markup`${count++}` })),
        );
        const pages = fillPages(chapters).map(({ blocks }) => blocks);
        const contents = (lists) => lists.flat().map(({ content }) => content);
        expect(contents(pages)).toEqual(contents(chapters));
        for (const blocks of pages) {
          const height = blocks.reduce((total, block) => total + block.gap + block.height, 0);
          expect(height).toBeLessThanOrEqual(TEXT_AREA.height);
          expect(blocks.at(-1).keepWithNext).toBeUndefined();
        }
      }),
      SEEDED,
    );
  });

  test('the bars of a range add up to its total', () => {
    fc.assert(
      fc.property(fc.nat(999), fc.array(fc.nat(80), { minLength: 1 }), (start, roots) => {
        const from = shiftDay('2019-12-01', start);
        const days = roots.map((root) => shiftDay(from, root ** 2)).sort();
        const items = days.map((date) => ({ date }));
        const { totals } = periodTotals(items, { from, to: days.at(-1) }, () => 1);
        expect(totals.reduce((sum, { value }) => sum + value, 0)).toBe(days.length);
      }),
      SEEDED,
    );
  });
});
