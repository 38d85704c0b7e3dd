import type { OfferStatus } from '@sdt/core/staff';
import type { TableRow } from '../../db/schema/tables';
import { invalid, Refusal } from '../../refusal';
import type { Work } from '../../work';
import { notify } from '../notifications/notify';
import type { LockedMember } from '../seats/locked-table';
import { lockMembers } from '../seats/locking';
import { assertMayHost } from '../tables/open-table';

export type Plan = Pick<TableRow, 'id' | 'title' | 'startLocal' | 'womenOnly'>;

const factsOf = ({ title, startLocal }: Plan) => ({ title, startLocal });

export const findOffer = ({ db }: Work, id: string) =>
  db.selectFrom('hostOffers').selectAll().where('originalId', '=', id).executeTakeFirst();

export async function saveOffer(work: Work, plan: Plan, memberId: string, status: OfferStatus) {
  await work.db
    .insertInto('hostOffers')
    .values({ originalId: plan.id, memberId, status })
    .onConflict((conflict) => conflict.column('originalId').doUpdateSet({ memberId, status }))
    .execute();
}

/** Locks a member, and refuses one who cannot host this Original. */
export async function lockHost(work: Work, plan: Plan, memberId: string): Promise<LockedMember> {
  const host = (await lockMembers(work.db, [memberId])).get(memberId);
  if (!host || host.deletedAt || host.suspendedAt) throw invalid('memberId', 'unknownHost');
  if (host.inReview) throw new Refusal('conflict', { problem: 'hostInReview' });
  assertMayHost(host, plan.womenOnly, work.now);
  return host;
}

/** Curators who name themselves have thereby accepted. */
export async function askToHost(work: Work, plan: Plan, memberId: string, curatorId: string) {
  await lockHost(work, plan, memberId);
  await saveOffer(work, plan, memberId, memberId === curatorId ? 'accepted' : 'offered');
  if (memberId === curatorId) return;
  await notify(work, 'originalOffered', {
    to: [memberId],
    subjectId: plan.id,
    facts: factsOf(plan),
  });
}

/** Whoever might be keeping the evening free is told. */
export async function removeOffer(work: Work, plan: Plan & { hostId?: string }, curatorId: string) {
  const offer = await work.db
    .deleteFrom('hostOffers')
    .where('originalId', '=', plan.id)
    .returningAll()
    .executeTakeFirst();
  if (!offer || offer.status === 'declined') return;
  if (offer.memberId === curatorId || offer.memberId === plan.hostId) return;
  await notify(work, 'originalWithdrawn', { to: [offer.memberId], facts: factsOf(plan) });
}
