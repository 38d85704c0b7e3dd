import type { ErrorCode, MessageValues, Problem, ProblemKey } from '@sdt/core';

interface Details {
  /** Says more than the code's own message. */
  problem?: ProblemKey;
  values?: MessageValues;
  /** The input to show the problem at. */
  field?: string;
  fields?: Record<string, Problem>;
  retryAfterMs?: number;
}

/** A request that the rules turn down. Throwing one rolls its transaction back. */
export class Refusal extends Error {
  readonly problem: Problem;
  readonly fields: Record<string, Problem> | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly code: ErrorCode,
    { problem, values, field, fields, retryAfterMs }: Details = {},
  ) {
    super(problem ?? code);
    this.problem = { key: problem ?? code, values };
    this.fields = field === undefined ? fields : { [field]: this.problem };
    this.retryAfterMs = retryAfterMs;
  }
}

export const invalid = (field: string, problem: ProblemKey, values?: MessageValues): Refusal =>
  new Refusal('invalid', { field, problem, values });
