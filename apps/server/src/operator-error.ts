/** Something that the operator can fix. The command line prints its message and nothing else. */
export class OperatorError extends Error {}
