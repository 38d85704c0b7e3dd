/** An installed app carries its own code. */
export function keepForOffline(): void {}

/** Its code is all there, so a failure to load some is a fault, to be reported as any other. */
export function startAgain(cause: unknown): void {
  throw cause;
}
