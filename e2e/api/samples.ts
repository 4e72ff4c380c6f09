import sharp from 'sharp';

export const at = (minute: number) => new Date(Date.UTC(2026, 2, 2, 9, minute)).toISOString();

export const tombstone = (id: string, updatedAt = '2100-01-01T00:00:00.000Z') => ({
  id,
  updatedAt,
  deleted: true,
});

export const PROFILE = {
  displayName: 'Ada',
  level: 'beginner',
  disciplines: [],
  goals: [],
  units: 'kg',
};

export const benchWorkout = (date: string, weightKg: number, reps = 5) => ({
  date,
  startedAt: `${date}T18:00:00.000Z`,
  exercises: [{ name: 'Bench Press', muscleGroups: ['chest'], sets: [{ weightKg, reps }] }],
});

export const PDF = new TextEncoder().encode('%PDF-1.4\n0123456789\n%%EOF\n');

export const pdfOf = (megabytes: number) => Buffer.concat([PDF], megabytes * 1024 ** 2);

/** 64 × 96, its top third red and the rest blue. */
export const HEIC = Buffer.from(
  [
    'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAT9tZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAA',
    'AAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFjAAEAAAAAAAAAKAAAACNpaW5mAAAA',
    'AAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAv2lwcnAAAAChaXBjbwAAAHVodmNDAQNwAAAAAAAAAAAAHvAA/P34',
    '+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoCCBhZbqSSmu',
    'bAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAEAAAABgAAAAEHBpeGkAAAAAAwgICAAAABZp',
    'cG1hAAAAAAAAAAEAAQOBAoMAAAAwbWRhdAAAACQoAa9Y+Q6SX//znd//lp+Q+xF1Dhv/6/OjP27NN/xgXQxkVuA=',
  ].join(''),
  'base64',
);

export const plainPicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** An analysis as the worker would have stored it. */
export const doneAnalysis = (id: string, fields = {}) => ({
  id,
  createdAt: at(0),
  date: '2026-03-02',
  liftType: 'squat',
  status: 'done',
  score: 68,
  cues: [
    { text: 'Brace', checked: false },
    { text: 'Knees out', checked: false },
  ],
  ...fields,
});

export const photoRecord = (id: string, path: string) => ({
  id,
  path,
  pose: 'front',
  takenAt: '2026-03-02',
});

/** For `expect.poll`, on a machine that may be busy. */
export const PATIENCE = { timeout: 60_000, interval: 100 };
