import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../support';
import { SimulatedPhone } from './simulated-phone';

const server = await startTestServer({ worker: false });
afterAll(() => server.close());

const START = Date.parse('2026-06-01T12:00:00Z');
const HOUR = 3_600_000;

const workout = (slot, weightKg) => ({
  id: `workout-${slot}`,
  date: `2026-05-0${slot + 1}`,
  startedAt: `2026-05-0${slot + 1}T10:00:00.000Z`,
  exercises: [{ name: 'Bench Press', muscleGroups: ['chest'], sets: [{ weightKg, reps: 5 }] }],
});

const phone = fc.constantFrom(0, 1);
const slot = fc.integer({ min: 0, max: 3 });
const change = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(slot, fc.integer({ min: 40, max: 140 })).map((made) => workout(...made)),
  },
  slot.map((at) => ({ id: `workout-${at}`, deleted: true })),
);
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), phone, ...fields });
const steps = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: step('edit', { change }) },
    {
      weight: 4,
      arbitrary: step('sync', {
        drop: fc.constantFrom('nothing', 'nothing', 'push', 'reply', 'pull'),
        meanwhile: fc.option(change, { freq: 2 }),
      }),
    },
    step('crash'),
    step('disk', { full: fc.boolean() }),
    step('replay', { which: fc.nat() }),
    step('wait'),
  ),
  { minLength: 10, maxLength: 30 },
);

it('two phones converge, lose nothing acknowledged and double no points', async () => {
  const property = fc.asyncProperty(
    steps,
    fc.constantFrom(0, -30 * HOUR, HOUR),
    async (script, skew) => {
      const lifter = await server.signUp();
      let now = START;
      const phones = [0, skew].map((offset) => new SimulatedPhone(lifter, () => now + offset));
      const batches = [];
      // For each id, every version that the server accepted or that reached a phone's disk.
      const promised = new Map();
      const promise = ({ recordType, ...version }) =>
        promised.set(version.id, [...(promised.get(version.id) ?? []), version]);

      for (const { kind, change, drop, full, which, ...rest } of script) {
        const device = phones[rest.phone];
        let { meanwhile } = rest;
        const onPushed = (records, { rejected }) => {
          expect(rejected).toEqual([]);
          batches.push(records);
          records.forEach(promise);
          if (meanwhile) device.replica.edit('workout', [meanwhile]);
          meanwhile = null;
        };
        if (kind === 'edit') device.replica.edit('workout', [change]);
        if (kind === 'sync') await device.sync({ drop, onPushed });
        if (kind === 'crash') device.restart();
        if (kind === 'disk') device.diskFull = full;
        if (kind === 'wait') now += HOUR;
        if (kind === 'replay' && batches.length)
          await lifter.pushAll(batches[which % batches.length]);
        await device.writes.flush();
        if (!device.writes.failure)
          device.replica.outstanding().forEach(({ record }) => promise(record));
      }
      for (const device of [...phones, ...phones]) await device.sync();

      const { records } = await lifter.pull('/records/workout');
      for (const [id, versions] of promised) {
        const kept = records.find((record) => record.id === id);
        expect(versions.filter(({ updatedAt }) => updatedAt > kept.updatedAt)).toEqual([]);
      }

      const stored = (await lifter.list('workout')).toSorted((a, b) =>
        a.date.localeCompare(b.date),
      );
      for (const { replica } of phones) {
        expect(replica.outstanding()).toEqual([]);
        expect(replica.list('workout')).toEqual(stored.toReversed());
      }

      const loads = stored.map(({ exercises }) => exercises[0].sets[0].weightKg);
      const newBests = loads.filter((load, at) => load > Math.max(...loads.slice(0, at)));
      const points = (await lifter.list('pointEvent')).map((event) => event.points);
      expect(points.toSorted()).toEqual([...loads.map(() => 10), ...newBests.map(() => 25)]);
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 30 });
});

it('parks a refused record without holding up the rest, and can bring back what it replaced', async () => {
  const lifter = await server.signUp();
  const device = new SimulatedPhone(lifter, Date.now);
  device.replica.edit('workout', [workout(0, 100)]);
  await device.sync();

  device.replica.edit('workout', [workout(0, -5), workout(1, 80)]);
  await device.sync();
  expect(device.replica.outstanding()).toMatchObject([
    { state: 'parked', problem: expect.stringContaining('weightKg') },
  ]);
  expect(await lifter.list('workout')).toHaveLength(2);

  device.replica.discard(device.replica.outstanding()[0]);
  await device.sync();
  expect(device.replica.get('workout', 'workout-0')).toMatchObject(workout(0, 100));
});

it('lets a phone whose clock is a day behind overwrite what it has seen', async () => {
  const lifter = await server.signUp();
  const [right, slow] = [0, -24 * HOUR].map(
    (offset) => new SimulatedPhone(lifter, () => START + offset),
  );
  right.replica.edit('workout', [workout(0, 100)]);
  await right.sync();
  await slow.sync();
  slow.replica.edit('workout', [workout(0, 105)]);
  await slow.sync();
  expect(await lifter.list('workout')).toMatchObject([workout(0, 105)]);
});

it('gives screens nothing to redraw when a pull brings back the phone’s own edit', async () => {
  const device = new SimulatedPhone(await server.signUp(), Date.now);
  device.replica.edit('workout', [{ ...workout(0, 100), notes: undefined }]);
  const shown = device.replica.list('workout');

  await device.sync();

  expect(device.replica.position.cursor).toBeGreaterThan(0);
  expect(device.replica.outstanding()).toEqual([]);
  expect(device.replica.list('workout')).toBe(shown);
});
