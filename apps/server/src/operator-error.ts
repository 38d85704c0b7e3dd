/** Something that the operator can fix. The command line prints its message and nothing else. */
export class OperatorError extends Error {}

export function reportToOperator(error: unknown): void {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
