import type { IncomingMessage } from 'node:http';
import { addAbortSignal } from 'node:stream';
import { limits, MINUTE, SECOND } from '@sdt/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

const MAX_BYTES = limits.photoBytes.max;
/** For all uploads in this process, from their first byte until they are answered. */
const ROOM_BYTES = 2 * MAX_BYTES + 2 * 1024 * 1024;
/** What the smallest upload counts as, which bounds their number too. */
const LEAST_BYTES = 256 * 1024;
const SEND_WITHIN = 2 * MINUTE;
const UNPARSED = 'application/x-unparsed';

/** Reads uploads as bare bytes, and never more of them at once than there is room for. */
export function acceptUploads(app: FastifyInstance) {
  app.addContentTypeParser(UNPARSED, (_request, _stream, done) => done(null));
  let held = 0;

  return {
    /** A picture is judged by its bytes, so no parser may act on the type that it claims. */
    async skipParsing(request: FastifyRequest): Promise<void> {
      request.raw.headers['content-type'] = UNPARSED;
    },

    async withBytes<Result>({ raw }: FastifyRequest, use: (bytes: Buffer) => Promise<Result>) {
      const size = Number(raw.headers['content-length'] ?? MAX_BYTES);
      if (size > MAX_BYTES) throw new Refusal('too_large');
      const share = Math.max(size, LEAST_BYTES);
      if (held + share > ROOM_BYTES) throw new Refusal('unavailable', { retryAfterMs: 5 * SECOND });
      held += share;
      try {
        return await use(await read(raw, size));
      } finally {
        held -= share;
      }
    },
  };
}

async function read(request: IncomingMessage, size: number): Promise<Buffer> {
  const bytes = Buffer.allocUnsafeSlow(size);
  let length = 0;
  addAbortSignal(AbortSignal.timeout(SEND_WITHIN), request);
  try {
    // Reading on past the limit, and keeping nothing, lets the sender hear the refusal.
    for await (const chunk of request as AsyncIterable<Buffer>) {
      if (length < size) chunk.copy(bytes, length);
      length += chunk.length;
    }
  } catch {
    throw new Refusal('invalid');
  }
  if (length > size) throw new Refusal('too_large');
  return bytes.subarray(0, length);
}
