import type { LiftType } from '../contracts';
import type { Exercise } from './exercise';
import { ARMS } from './exercises/arms';
import { BACK } from './exercises/back';
import { CHEST } from './exercises/chest';
import { CORE } from './exercises/core';
import { LEGS } from './exercises/legs';
import { MOBILITY } from './exercises/mobility';
import { SHOULDERS } from './exercises/shoulders';
import { WHOLE_BODY } from './exercises/whole-body';

/** Within an area, the main lift comes before its variants. */
export const CATALOGUE: readonly Exercise[] = [
  ...CHEST,
  ...BACK,
  ...LEGS,
  ...SHOULDERS,
  ...ARMS,
  ...CORE,
  ...WHOLE_BODY,
  ...MOBILITY,
];

/** The main lift of a form-check type. `other` has none. */
export const exerciseForLift = (liftType: LiftType) =>
  CATALOGUE.find((exercise) => exercise.liftType === liftType);
