import { z } from 'zod';

import { ApiError, FIELD_ERROR_CODES, type FieldErrorCode } from './errors.ts';

/** A schema selects a specific code by using it as the issue's message. */
function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  if (issue.code === 'too_big' && issue.origin === 'string') return 'too_long';
  return FIELD_ERROR_CODES.find((code) => code === issue.message) ?? 'invalid';
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => ({ path: issue.path.join('.'), code: getFieldErrorCode(issue) }));
  throw new ApiError('VALIDATION_FAILED', z.prettifyError(result.error), { fields });
}
