import { z } from 'zod';

export const idSchema = z
  .string()
  .regex(/^[\w:.-]{1,100}$/, 'An id is 1 to 100 letters, digits, or the marks - _ : .');

/** The lifter's own calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date('Use a real date, as YYYY-MM-DD.');

/** Any ISO instant, rewritten in UTC with milliseconds so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Use an ISO time, such as 2027-01-08T09:30:00Z.' })
  .transform((instant) => new Date(instant).toISOString());

/** PostgreSQL can store neither NUL nor half of an emoji, which a length-capped input can leave. */
export const storable = (value: string) => value.replace(/[\0\p{Surrogate}]/gu, '');

/** Text that a person typed. */
export const textSchema = (max: number) =>
  z.string().overwrite(storable).max(max, `Use at most ${max} characters.`);

/** Typed text that has to say something. */
export const requiredTextSchema = (max: number, whenEmpty = 'This cannot be empty.') =>
  z
    .string()
    .overwrite(storable)
    .trim()
    .min(1, whenEmpty)
    .max(max, `Use at most ${max} characters.`);

/** A field that may be left out. `null` means the same. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => value ?? undefined, schema.optional()).optional();

/** Every record has an id and the time of its last edit. Unknown fields are refused. */
export const recordSchema = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.strictObject({ id: idSchema, updatedAt: instantSchema, ...shape });

/** What `POST /media` answers with, and `GET /media/<path>` reads. */
export const mediaPathSchema = z.string().min(1).max(200);

/** The body of every refused request. */
export interface ErrorBody {
  code: string;
  message: string;
}

/** One line that names the first field at fault and what is wrong with it. */
export function describeInvalid(error: z.ZodError): string {
  const [issue] = error.issues;
  if (!issue) return 'Invalid input.';
  return issue.path.length ? `${z.core.toDotPath(issue.path)}: ${issue.message}` : issue.message;
}
