import { messageOf, type FieldProblems, type ProblemCode } from '@pondok/core';

/** A request that the rules turn down. Thrown inside a write, it rolls that write back. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly fields?: FieldProblems,
    readonly details?: Record<string, unknown>,
  ) {
    super(messageOf(code));
  }

  static ofField(field: string, code: ProblemCode, details?: Record<string, unknown>): Refusal {
    return new Refusal(code, { [field]: code }, details);
  }
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
