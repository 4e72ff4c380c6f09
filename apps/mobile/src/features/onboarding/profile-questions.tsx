import { capitalize, LEVELS, type Level, type Units } from '@midfoot/shared';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  CheckRow,
  FormField,
  Labelled,
  MultiChips,
  Rows,
  Segmented,
  type Option,
} from '@/components';
import type { ProfileControl } from './profile-form';

interface QuestionProps {
  control: ProfileControl;
  onSubmit?: () => void;
}

const LEVEL_DETAILS: Record<Level, string> = {
  beginner: 'Learning the lifts, or under a year in',
  intermediate: 'One to three years of steady training',
  advanced: 'Years of structured training, or competing',
};

const PICKS = {
  disciplines: {
    label: 'Disciplines',
    names: ['Powerlifting', 'Bodybuilding', 'CrossFit', 'Running', 'General fitness'],
  },
  goals: {
    label: 'Goals',
    names: [
      'Get stronger',
      'Build muscle',
      'Improve technique',
      'Lose fat',
      'Build endurance',
      'Stay healthy',
    ],
  },
};

export const UNIT_OPTIONS: Option<Units>[] = [
  { value: 'kg', label: 'kg · km · cm' },
  { value: 'lb', label: 'lb · mi · in' },
];

export function NameQuestion({ control, onSubmit }: QuestionProps) {
  return (
    <FormField
      control={control}
      name="displayName"
      label="Display name"
      autoComplete="nickname"
      autoCapitalize="words"
      onSubmitEditing={onSubmit}
    />
  );
}

export function LevelQuestion({ control }: QuestionProps) {
  const { value, onChange } = useController({ control, name: 'level' }).field;
  return (
    <Labelled label="Experience level">
      <View role="radiogroup" aria-label="Experience level">
        <Rows>
          {LEVELS.map((level) => (
            <CheckRow
              key={level}
              role="radio"
              title={capitalize(level)}
              detail={LEVEL_DETAILS[level]}
              checked={value === level}
              onChange={() => onChange(level)}
            />
          ))}
        </Rows>
      </View>
    </Labelled>
  );
}

function Picks({ control, name }: QuestionProps & { name: keyof typeof PICKS }) {
  const { value, onChange } = useController({ control, name }).field;
  const { label, names } = PICKS[name];
  return (
    <MultiChips
      label={label}
      options={names.map((pick) => ({ value: pick, label: pick }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function TrainingQuestions({ control }: QuestionProps) {
  return (
    <>
      <Picks control={control} name="disciplines" />
      <Picks control={control} name="goals" />
    </>
  );
}

export function BodyQuestions({ control, onSubmit }: QuestionProps) {
  const { value: units, onChange } = useController({ control, name: 'units' }).field;
  return (
    <>
      <Labelled label="Units">
        <Segmented label="Units" options={UNIT_OPTIONS} value={units} onChange={onChange} />
      </Labelled>
      <FormField
        control={control}
        name="bodyWeight"
        label="Body weight"
        hint="You can leave this empty."
        inputMode="decimal"
        suffix={units}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
