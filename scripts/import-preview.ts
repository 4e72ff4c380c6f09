// Prints what the importer reads from an export, as JSON. Nothing is saved.
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { checkImportSize, type ImportAnswers, readExport } from '@midfoot/shared/csv';

const FLAGS = {
  weightUnit: { flag: 'unit', choices: ['kg', 'lb'], unsaid: 'the unit of its weights' },
  distanceUnit: { flag: 'distance', choices: ['km', 'mi'], unsaid: 'the unit of its distances' },
  lengthUnit: { flag: 'length', choices: ['cm', 'in'], unsaid: 'the unit of its measurements' },
  dayOrder: {
    flag: 'dates',
    choices: ['day-first', 'month-first'],
    unsaid: 'which number is the day',
  },
  decimalMark: { flag: 'decimal', choices: ['.', ','], unsaid: 'which mark is the decimal one' },
} satisfies {
  [Id in keyof ImportAnswers]: { flag: string; choices: ImportAnswers[Id][]; unsaid: string };
};

const usageOf = ({ flag, choices }: { flag: string; choices: string[] }) =>
  `--${flag} ${choices.join('|')}`;
const USAGE = `Usage: npm run -s import:preview -- ${Object.values(FLAGS)
  .map((flag) => `[${usageOf(flag)}]`)
  .join(' ')} FILE`;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.values(FLAGS).map(({ flag }) => [flag, { type: 'string' as const }]),
    ),
  });
  const [path, ...others] = positionals;
  if (!path || others.length) throw new Error(USAGE);

  const chosen = <Choice extends string>(option: { flag: string; choices: Choice[] }) => {
    const choice = option.choices.find((known) => known === values[option.flag]);
    if (!choice && values[option.flag] !== undefined) throw new Error(`Use ${usageOf(option)}.`);
    return choice;
  };
  // As in the app, pounds also mean miles and inches.
  const weightUnit = chosen(FLAGS.weightUnit);
  const answers: Partial<ImportAnswers> = {
    weightUnit,
    distanceUnit: chosen(FLAGS.distanceUnit) ?? (weightUnit && (weightUnit === 'lb' ? 'mi' : 'km')),
    lengthUnit: chosen(FLAGS.lengthUnit) ?? (weightUnit && (weightUnit === 'lb' ? 'in' : 'cm')),
    dayOrder: chosen(FLAGS.dayOrder),
    decimalMark: chosen(FLAGS.decimalMark),
  };
  return { path: resolve(process.env.INIT_CWD ?? '.', path), answers };
}

try {
  const { path, answers } = readArguments();
  const name = basename(path);
  checkImportSize(name, (await stat(path)).size);
  const { questions, ...reading } = await readExport(
    { name, text: await readFile(path, 'utf8') },
    { answers },
  );
  const open = questions.find(({ id }) => !answers[id]);
  if (open) {
    const flag = FLAGS[open.id];
    throw new Error(
      `${name} does not say ${flag.unsaid}, as in “${open.example}”. Add ${usageOf(flag)}.`,
    );
  }
  console.log(JSON.stringify(reading));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
