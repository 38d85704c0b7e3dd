import { check, limits, pickLocale, type Endpoint } from '@sdt/core';
import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { authenticate } from './authenticate';
import { localLimiter, READS, spend, WRITES } from './rate-limits';
import type { Route } from './route';

type Caller = Awaited<ReturnType<typeof authenticate>>;

/** Serves each route in one order: token, rights, rate, input, handler, reply schema. */
export function registerRoutes(app: FastifyInstance, ctx: Context, routes: Route[]): void {
  const countRead = localLimiter(ctx, READS);
  app.decorateRequest('caller', null);

  for (const { endpoint, handle, allowance } of routes) {
    const { method, access } = endpoint;
    let serialize: ((reply: unknown) => string) | undefined;

    app.route({
      method,
      url: endpoint.path,
      ...(endpoint.upload && { bodyLimit: limits.photoBytes.max }),
      // This hook runs before the body is read.
      async onRequest(request) {
        if (access === 'public') return;
        const caller = await authenticate(ctx, access, request.headers.authorization);
        request.setDecorator('caller', caller);
        if (method === 'GET' && !allowance) countRead(caller.account.id);
        else await spend(ctx, allowance ?? WRITES, caller.account.id);
      },
      async handler(request, reply) {
        const result = await handle(ctx, {
          ...request.getDecorator<Caller | null>('caller'),
          ...readInput(endpoint, request),
          locale: pickLocale(request.headers['accept-language']),
        });
        reply.header('cache-control', 'no-store');
        if (endpoint.file) return reply.type(`${endpoint.file}; charset=utf-8`).send(result);
        if (!endpoint.reply) return reply.status(204).send();
        serialize ??= serializerOf(endpoint.reply);
        return reply
          .status(endpoint.creates ? 201 : 200)
          .type('application/json; charset=utf-8')
          .send(serialize(result));
      },
    });
  }
}

/** Writes only the fields that the schema lists. */
const serializerOf = (schema: z.ZodType) =>
  fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);

function readInput(endpoint: Endpoint, request: FastifyRequest) {
  const params = endpoint.params && check(endpoint.params, request.params);
  // An id of the wrong form is an id that does not exist.
  if (params && !params.ok) throw new Refusal('not_found');
  return {
    params: params?.value,
    query: endpoint.query && parse(endpoint.query, request.query),
    body: endpoint.body && parse(endpoint.body, request.body ?? {}),
    bytes: endpoint.upload && (Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0)),
  };
}

function parse(schema: z.ZodType, input: unknown): unknown {
  const result = check(schema, input);
  if (!result.ok) throw new Refusal('invalid', { fields: result.fields });
  return result.value;
}
