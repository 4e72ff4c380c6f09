// An account has one schedule entry per weekday and one warm-up per lift.

const SERIES = { scheduleDay: 1, warmupRoutine: 2 };

/** The same UUID on every device, so that they all edit one record. */
export const fixedId = (type: keyof typeof SERIES, place: number) =>
  `00000000-0000-4000-800${SERIES[type]}-${String(place).padStart(12, '0')}`;

/** Where another client has used ids of its own, the last edit stands. */
export const latestEdit = <Item extends { id: string; updatedAt: string }>(
  records: readonly Item[],
) =>
  records.reduce<Item | undefined>(
    (latest, next) =>
      latest && latest.updatedAt + latest.id > next.updatedAt + next.id ? latest : next,
    undefined,
  );
