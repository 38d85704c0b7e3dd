import { SECOND } from '@sdt/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Refusal } from '../refusal';

/** A busy server must not look dead, or go unmeasured. */
const NEVER_SHED = new Set<string | undefined>(['/livez', '/metrics']);

/**
 * Answers 503 at once while `max` requests are being worked on. A request does not count while
 * its body or its reply is on the wire, so slow clients cannot fill the places.
 */
export function shedOverload(app: FastifyInstance, max: number): void {
  const working = new Set<FastifyReply>();

  app.addHook('onRequest', (request, reply, done) => {
    if (working.size >= max && !NEVER_SHED.has(request.routeOptions.url)) {
      return done(new Refusal('unavailable', { retryAfterMs: 2 * SECOND }));
    }
    working.add(reply);
    reply.raw.once('close', () => working.delete(reply));
    done();
  });
  app.addHook('preValidation', (request, reply, done) => {
    // A WebSocket is never answered, so it would keep its place for good.
    if (!reply.raw.closed && !request.headers.upgrade) working.add(reply);
    done();
  });
  for (const hook of ['preParsing', 'onSend'] as const) {
    app.addHook(hook as 'onSend', (_request, reply, _payload, done) => {
      working.delete(reply);
      done();
    });
  }
}
