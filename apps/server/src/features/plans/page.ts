import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { formatWallTime } from '../../geo/format-wall-time';
import { wallTimeIn } from '../../geo/zones';
import { html } from '../../pages/html';
import { sendPage, type Page } from '../../pages/page';
import { isPlanLive } from './plan';

const gone: Page = {
  status: 404,
  title: 'This link has ended',
  body: html`<p>It was stopped or has expired. Ask the person who sent it to you.</p>`,
};

/** The one place where a women-only venue reaches an outsider. It names nobody but its owner. */
export function mountPlanPage(app: FastifyInstance, ctx: Context): void {
  app.get<{ Params: { token: string } }>('/plan/:token', async (request, reply) => {
    const plan = await findPlan(ctx, request.params.token);
    const live = plan && isPlanLive(plan, plan, ctx.clock.now());
    return sendPage(reply.header('x-robots-tag', 'noindex, nofollow'), live ? pageOf(plan) : gone);
  });
}

async function findPlan(ctx: Context, token: string) {
  if (!/^[\w-]+$/.test(token)) return undefined;
  return ctx.db
    .selectFrom('seats')
    .innerJoin('members', 'members.id', 'seats.memberId')
    .innerJoin('tables', 'tables.id', 'seats.tableId')
    .innerJoin('venues', 'venues.id', 'tables.venueId')
    .select(['status', 'homeSafeAt', 'displayName', 'startAt', 'endAt', 'cancelledAt'])
    .select(['tables.timeZone', 'venues.name as venueName', 'address'])
    .where('planToken', '=', token)
    .executeTakeFirst();
}

function pageOf(plan: NonNullable<Awaited<ReturnType<typeof findPlan>>>): Page {
  const local = (at: Date) => formatWallTime(wallTimeIn(plan.timeZone, at), 'en');
  return {
    title: `${plan.displayName}’s plan`,
    body: html`
      <div class="card">
        <h2>${plan.homeSafeAt ? 'Home safe' : 'Not marked home yet'}</h2>
        <p>
          ${
            plan.homeSafeAt
              ? `They tapped “I’m home safe” on ${local(plan.homeSafeAt)}.`
              : 'Reload this page to see whether they have tapped “I’m home safe”.'
          }
        </p>
      </div>
      <h2>Where</h2>
      <p><strong>${plan.venueName}</strong><br />${plan.address}</p>
      <h2>When</h2>
      <p>
        ${local(plan.startAt)} until ${local(plan.endAt)}<br />
        <span class="muted">Local time (${plan.timeZone.replaceAll('_', ' ')})</span>
      </p>
      <p class="muted">
        Nobody monitors this page. If you are worried, contact them or the local emergency services.
      </p>
    `,
  };
}
