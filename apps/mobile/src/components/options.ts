import { capitalize, LIFT_LABELS, type LiftType } from '@midfoot/shared';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const wordOption = <Word extends string>(value: Word): Option<Word> => ({
  value,
  label: capitalize(value),
});

export const liftOption = <Lift extends LiftType>(value: Lift): Option<Lift> => ({
  value,
  label: LIFT_LABELS[value],
});
