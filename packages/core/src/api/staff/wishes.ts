import * as z from 'zod';
import { endpoint } from '../endpoint';
import { pageOf, pageQuery } from '../fields';
import { city } from '../places';
import { wishCount } from '../wishes';

const unmetWishes = wishCount.extend({
  city,
  /** A good time for an Original that would grant them. */
  startLocal: z.string(),
});
export type UnmetWishes = z.output<typeof unmetWishes>;

export const demandEndpoints = {
  listUnmetWishes: endpoint({
    method: 'GET',
    path: '/v1/staff/wishes',
    access: 'staff',
    summary: 'Wishes that have no seat yet, by city, day and meal, most wanted first',
    query: pageQuery,
    reply: pageOf(unmetWishes),
  }),
};
