import type { ApiError } from '@sdt/client';
import type { ResultAsync } from 'neverthrow';

/** The reply of a call that must succeed. */
export async function ok<Reply>(call: ResultAsync<Reply, ApiError>): Promise<Reply> {
  const result = await call;
  if (result.isErr()) throw new Error(`Refused: ${JSON.stringify(result.error)}`);
  return result.value;
}

/** The error of a call that must be refused. */
export async function refused(call: ResultAsync<unknown, ApiError>): Promise<ApiError> {
  const result = await call;
  if (result.isOk()) throw new Error(`Not refused: ${JSON.stringify(result.value)}`);
  return result.error;
}
