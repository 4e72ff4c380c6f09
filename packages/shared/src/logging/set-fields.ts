import type { Units } from '../contracts';
import { formatClock } from '../dates';
import { parseMinutes, parseNumber, parseWholeNumber, weight, type Typed } from '../units';
import type { FieldValue, SetField } from './draft';

const LARGEST = 99_999;

function parseSeconds(text: string): Typed {
  if (!text.includes(':')) return parseWholeNumber(text);
  const { value } = parseMinutes(text);
  return value === undefined
    ? { problem: 'Enter seconds, or a time such as 1:30.' }
    : { value: Math.round(value * 60) };
}

const PARSERS = { weightKg: parseNumber, reps: parseWholeNumber, seconds: parseSeconds };

function parseField(field: SetField, text: string): Typed {
  const typed = PARSERS[field](text);
  return (typed.value ?? 0) > LARGEST ? { problem: 'This number is too large.' } : typed;
}

/** What a draft holds for the text typed into a set's field. */
export function readField(field: SetField, text: string, units: Units): FieldValue | undefined {
  const { value, problem } = parseField(field, text);
  if (problem) return text;
  return field === 'weightKg' && value !== undefined ? weight.toStored(value, units) : value;
}

export function fieldText(field: SetField, value: FieldValue | undefined, units: Units): string {
  if (typeof value !== 'number') return value ?? '';
  if (field === 'seconds') return formatClock(value);
  return String(field === 'weightKg' ? weight.shown(value, units) : value);
}

export const fieldProblem = (field: SetField, value: FieldValue | undefined) =>
  typeof value === 'string' ? parseField(field, value).problem : undefined;
