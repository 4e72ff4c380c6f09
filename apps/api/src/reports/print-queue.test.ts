import { setImmediate as tick } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { PRINT_LIMITS, PrintQueue } from './print-queue';

test("one lifter's reports leave room for another's, and a full queue refuses at once", async () => {
  const queue = new PrintQueue();
  const started = [];
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const ask = (userId) => queue.run(userId, () => (started.push(userId), finished));

  const own = Array.from({ length: PRINT_LIMITS.perLifter }, () => ask('ada'));
  await expect(ask('ada')).rejects.toMatchObject({ status: 429 });
  const others = Array.from({ length: PRINT_LIMITS.inAll - own.length }, (_, n) =>
    ask(`lifter ${n}`),
  );
  await expect(ask('late')).rejects.toMatchObject({ status: 503 });
  await tick();
  expect(started).toEqual(['ada', 'lifter 0']);

  finish('done');
  await Promise.all([...own, ...others]);
  expect(await ask('ada')).toBe('done');
});
