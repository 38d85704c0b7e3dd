import type { FastifyInstance } from 'fastify';
import type { Sweep } from './background/sweep';
import type { Context } from './context';
import type { Route } from './http/route';

export interface Feature {
  routes?: Route[];
  sweeps?: Sweep[];
  /** For what is not part of the JSON API: pages, files and providers' protocols. */
  mount?(app: FastifyInstance, ctx: Context): void | Promise<void>;
}
