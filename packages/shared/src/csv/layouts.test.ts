import { describe, expect, test } from 'vitest';
import { exercisesOf, FITNOTES, HEVY, read, setsOf, STRONG } from './test-support/files';

const LB = 0.45359237;
const local = (time) => new Date(time).toISOString();

describe('Strong', () => {
  const rows = [
    '2024-03-14 18:30:05,"Push",1h 5m,"Bench Press (Barbell)",W,60.0,10,0,0,"Felt quick","Slept well",',
    '2024-03-14 18:30:05,"Push",1h 5m,"Bench Press (Barbell)",1,102.5,5.0,0,0.0,,,8.5',
    '2024-03-14 18:30:05,"Push",1h 5m,"Bench Press (Barbell)",Ruhezeit,0,0,0,120,,,',
    '2024-03-14 18:30:05,"Push",1h 5m,"Bench Press (Barbell)",F,110,0,0,0,,,',
    '2024-03-14 18:30:05,"Push",1h 5m,"Plank",1,0,0,0,60,,,',
    '2024-03-14 18:30:05,"Push",1h 5m,"Running",1,0,0,5,1470,,,',
  ];

  test.each([
    STRONG,
    "Date,Nom de l’entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes d'entraînement,RPE",
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
    '日付,ワークアウト名,時間,エクササイズ名,セット順,重量,回数,距離,秒,メモ,ワークアウトのメモ,RPE',
  ])('sets, marks, notes and a run are read under %s', async (header) => {
    const reading = await read([header, ...rows]);
    expect(reading).toMatchObject({ source: 'Strong', skipped: [] });
    expect(reading.cardio).toMatchObject([
      { date: '2024-03-14', type: 'run', durationMin: 24.5, distanceKm: 5 },
    ]);
    expect(reading.workouts).toEqual([
      {
        id: 'imported:workout:2024-03-14T18:30:1',
        updatedAt: local('2024-03-14T18:30:05'),
        date: '2024-03-14',
        startedAt: local('2024-03-14T18:30:05'),
        endedAt: local('2024-03-14T19:35:05'),
        title: 'Push',
        notes: 'Slept well',
        exercises: [
          {
            name: 'Bench Press',
            muscleGroups: ['chest'],
            notes: 'Felt quick',
            sets: [
              { weightKg: 60, reps: 10, warmup: true },
              { weightKg: 102.5, reps: 5, rpe: 8.5 },
              { weightKg: 110, reps: 0 },
            ],
          },
          { name: 'Plank', muscleGroups: ['core'], sets: [{ weightKg: 0, reps: 0, seconds: 60 }] },
        ],
      },
    ]);
  });

  test('units that the file leaves unsaid are asked for, each on its own', async () => {
    const reading = await read([STRONG, ...rows], {
      answers: { weightUnit: 'lb', distanceUnit: 'km' },
    });
    expect(reading.questions).toEqual([
      { id: 'weightUnit', example: 'Bench Press (Barbell) 60.0' },
      { id: 'distanceUnit', example: 'Running 5' },
    ]);
    expect([setsOf(reading)[0].weightKg, reading.cardio[0].distanceKm]).toEqual([60 * LB, 5]);
  });

  test.each([
    [
      'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds,Notes',
      '2017-01-02 07:00:00,"A","Squat",0,225.0,5,0.0,0,""',
    ],
    [
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration',
      '2019-01-02 07:00:00;"A";"Squat (Barbell)";1;225;lbs;5;;;;0;"";"";45m',
    ],
  ])('a stated unit beats the answer in %s', async (...lines) => {
    const reading = await read(lines, { answers: { weightUnit: 'kg' } });
    expect(reading.questions).toEqual([]);
    expect(setsOf(reading)).toEqual([{ weightKg: 225 * LB, reps: 5 }]);
  });

  test("Android's note rows become notes, and its metres kilometres", async () => {
    const start = '7;2025-04-21 20:00:00;Legs;3600';
    const reading = await read([
      'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;RPE;Distance (meters);Seconds;Notes;Workout Notes',
      `${start};Squat (Barbell);Note;;;;;;Belt on;`,
      `${start};Squat (Barbell);1;140.0;3;;;;;`,
      `${start};Squat (Barbell);Rest Timer;;;;;180.0;;`,
      `${start};Rowing (Machine);Note;;;;;;Damper 5;`,
      `${start};Rowing (Machine);1;;;;2000.0;450.0;;`,
    ]);
    expect(reading).toMatchObject({
      skipped: [],
      workouts: [
        {
          endedAt: local('2025-04-21T21:00'),
          notes: 'Rowing (Machine): Damper 5',
          exercises: [{ name: 'Squat', notes: 'Belt on', sets: [{ weightKg: 140, reps: 3 }] }],
        },
      ],
      cardio: [{ type: 'row', distanceKm: 2, durationMin: 7.5 }],
    });
  });

  test('a letter in another language marks a warm-up only before set 1', async () => {
    const marks = ['É', 'É', '1', 'É'].map(
      (mark) => `2024-03-14 18:30:05,A,1h,Squat,${mark},60,5,0,0,,,`,
    );
    expect(setsOf(await read([STRONG, ...marks])).map((set) => set.warmup)).toEqual([
      true,
      true,
      undefined,
      undefined,
    ]);
  });

  test('an unescaped quote does not swallow the rows below it', async () => {
    const reading = await read([
      STRONG,
      '2024-03-14 18:30:05,"A, B",1h,"Box Jump 24"",1,0,5,0,0,"","",',
      ...rows,
    ]);
    expect(reading.workouts[0]).toMatchObject({
      title: 'A, B',
      exercises: [{ name: 'Box Jump 24"' }],
    });
    expect(setsOf(reading)).toHaveLength(5);
  });
});

describe('Hevy', () => {
  const when = '"4 Apr 2024, 23:30","5 Apr 2024, 00:40"';

  test('a workout belongs to the day it started, and keeps its marks and notes', async () => {
    const reading = await read([
      HEVY.replace('_kg', '_lbs').replace('_km', '_miles'),
      `Pull 💪,${when},,Deadlift (Barbell),,Straps\\nChalk,0,warmup,135,5,,,`,
      `Pull 💪,${when},,Deadlift (Barbell),,Straps\\nChalk,1,failure,405,2,,,10`,
      `Pull 💪,${when},,Farmers Walk,,,0,normal,100,,0.025,40,`,
    ]);
    expect(reading).toMatchObject({ source: 'Hevy', questions: [], cardio: [] });
    expect(reading.workouts).toMatchObject([
      { date: '2024-04-04', title: 'Pull 💪', endedAt: local('2024-04-05T00:40') },
    ]);
    expect(exercisesOf(reading)[0].notes).toBe('Straps\nChalk');
    expect(setsOf(reading)).toEqual([
      { weightKg: 135 * LB, reps: 5, warmup: true },
      { weightKg: 405 * LB, reps: 2, rpe: 10 },
      { weightKg: 100 * LB, reps: 0, seconds: 40, distanceKm: 0.025 * 1.609344 },
    ]);
  });

  test('a session of cardio alone makes no empty workout', async () => {
    expect(await read([HEVY, `Easy,${when},Hot day,Treadmill,,,0,normal,,,4,1500,`])).toMatchObject(
      {
        workouts: [],
        cardio: [{ type: 'run', distanceKm: 4, durationMin: 25, notes: 'Treadmill\nHot day' }],
      },
    );
  });

  test('measurements become body entries', async () => {
    const { body } = await read([
      'date,weight_kg,fat_percent,neck_cm,right_bicep_cm',
      '"4 Apr 2024, 00:00",81.2,15,,38.5',
    ]);
    expect(body).toMatchObject([
      { date: '2024-04-04', weightKg: 81.2, measurements: [{ site: 'arm', cm: 38.5 }] },
    ]);
  });
});

describe('FitNotes', () => {
  test.each([
    [FITNOTES, '2025-05-01,Barbell Squat,Legs,100.0,kgs,5,,,,Deep'],
    [
      'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time,Comment',
      '2025-05-01,Barbell Squat,Legs,100.0,5,,,,Deep',
    ],
    [
      'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind',
      '2025-05-01,Barbell Squat,Legs,100.00,220.46,5,,,,Deep,wr',
    ],
  ])('reads %s', async (...lines) => {
    const reading = await read(lines);
    expect(reading).toMatchObject({
      source: 'FitNotes',
      questions: [],
      workouts: [{ date: '2025-05-01' }],
    });
    expect(exercisesOf(reading)).toEqual([
      { name: 'Squat', muscleGroups: ['legs'], notes: 'Deep', sets: [{ weightKg: 100, reps: 5 }] },
    ]);
  });

  test.each(['', ',,'])(
    'unquoted commas stay in names and comments, with the header padded by "%s"',
    async (padding) => {
      const reading = await read([
        FITNOTES + padding,
        '2025-05-01,Viking Press (Wide, Slow),Shoulders,40.0,kgs,8,,,,',
        '2025-05-01,Cycling,Cardio,,,,12.0,mi,0:45:00,Wet, windy',
        '2025-05-01,Viking Press (Wide, Slow),Shoulders,90.0,lbs,6,,,,',
      ]);
      expect(exercisesOf(reading)).toEqual([
        {
          name: 'Viking Press (Wide, Slow)',
          muscleGroups: ['shoulders'],
          sets: [
            { weightKg: 40, reps: 8 },
            { weightKg: 90 * LB, reps: 6 },
          ],
        },
      ]);
      expect(reading.cardio).toMatchObject([
        { type: 'bike', durationMin: 45, distanceKm: 12 * 1.609344, notes: 'Wet, windy' },
      ]);
    },
  );

  test("the body tracker's rows of one day make one entry", async () => {
    const reading = await read([
      'Date,Time,Measurement,Value,Unit,Comment',
      '2025-05-01,07:10:00,Bodyweight,180,lbs,',
      '2025-05-01,07:11:00,Waist,32,in,',
      '2025-05-01,07:12:00,Body Fat,14,%,',
    ]);
    expect(reading.body).toMatchObject([
      { weightKg: 180 * LB, measurements: [{ site: 'waist', cm: 81.28 }] },
    ]);
    expect(reading.skipped).toEqual([
      { row: 4, reason: 'Measurement “Body Fat” is not one that Midfoot tracks.' },
    ]);
  });
});
