import { z } from 'zod';
import { isProblemCode, problems, type ProblemCode } from '../api';

export type FieldProblems = Record<string, ProblemCode>;

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  fieldCodes: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorReply = z.output<typeof errorSchema>;

export function messageOf(code: ProblemCode): string {
  return problems[code][1];
}

function problemOf(issue: z.core.$ZodIssue): ProblemCode {
  const isEmpty = issue.input === undefined || issue.input === null || issue.input === '';
  // A schema names a particular problem by giving its code as the message. Most say what to
  // enter, which serves an empty field too; "not a valid date" does not.
  if (isProblemCode(issue.message) && !(isEmpty && issue.message === 'bad_date'))
    return issue.message;
  if (isEmpty) return 'required';
  if (issue.code === 'too_small') return issue.origin === 'number' ? 'out_of_range' : 'required';
  if (issue.code === 'too_big') return issue.origin === 'number' ? 'out_of_range' : 'too_long';
  return 'invalid';
}

export type Checked<Value> = { ok: true; value: Value } | { ok: false; fields: FieldProblems };

/** The one validation that both the form and the server run. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldProblems = {};
  for (const issue of result.error.issues.slice(0, 100)) {
    fields[issue.path.join('.') || 'body'] ??= problemOf(issue);
  }
  return { ok: false, fields };
}
