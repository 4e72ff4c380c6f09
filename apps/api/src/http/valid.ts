import { describeInvalid } from '@midfoot/shared';
import type { PipeTransform } from '@nestjs/common';
import type { z } from 'zod';
import { invalid } from './api-error';

/** Parses a route's input, or answers 400: `@Body(valid(schema))`. */
export const valid = (schema: z.ZodType): PipeTransform => ({
  transform(value: unknown) {
    const { data, error } = schema.safeParse(value ?? {});
    if (error) throw invalid(describeInvalid(error));
    return data;
  },
});
