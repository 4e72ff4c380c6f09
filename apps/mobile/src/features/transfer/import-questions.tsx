import type { ImportAnswers, ImportQuestion } from '@midfoot/shared/csv';
import { Card, Chips, Column, Text, type Option } from '@/components';

const QUESTIONS: {
  [Id in keyof ImportAnswers]: { asks: string; options: Option<ImportAnswers[Id]>[] };
} = {
  weightUnit: {
    asks: 'Which unit are the weights in?',
    options: [
      { value: 'kg', label: 'Kilograms' },
      { value: 'lb', label: 'Pounds' },
    ],
  },
  distanceUnit: {
    asks: 'Which unit are the distances in?',
    options: [
      { value: 'km', label: 'Kilometres' },
      { value: 'mi', label: 'Miles' },
    ],
  },
  lengthUnit: {
    asks: 'Which unit are the measurements in?',
    options: [
      { value: 'cm', label: 'Centimetres' },
      { value: 'in', label: 'Inches' },
    ],
  },
  dayOrder: {
    asks: 'Which comes first in the dates?',
    options: [
      { value: 'day-first', label: 'The day' },
      { value: 'month-first', label: 'The month' },
    ],
  },
  decimalMark: {
    asks: 'How are decimals written?',
    options: [
      { value: '.', label: 'With a point' },
      { value: ',', label: 'With a comma' },
    ],
  },
};

interface ImportQuestionsProps {
  questions: ImportQuestion[];
  answers: Partial<ImportAnswers>;
  onChange: (answers: Partial<ImportAnswers>) => void;
}

/** Nothing is chosen at first: a wrong unit would spoil every figure in the history. */
export function ImportQuestions({ questions, answers, onChange }: ImportQuestionsProps) {
  if (!questions.length) return null;
  return (
    <Card>
      {questions.map(({ id, example }) => (
        <Column key={id} gap="xs">
          <Text kind="strong">{QUESTIONS[id].asks}</Text>
          <Text kind="small" tone="faint">
            The file says only “{example}”.
          </Text>
          <Chips<string>
            hideLabel
            label={QUESTIONS[id].asks}
            options={QUESTIONS[id].options}
            value={answers[id]}
            onChange={(answer) => onChange({ ...answers, [id]: answer })}
          />
        </Column>
      ))}
    </Card>
  );
}
