import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import type { Viewer } from '../../http/authenticate';
import { Refusal } from '../../refusal';
import { canUseWomenOnly } from '../people/women-only';

/** `where('id', '=', accountsOf(id))`: this account, and any other with its e-mail address. */
export const accountsOf = (memberId: string) => sql<string>`any(${memberId}::text || array(
  select twin.id from members self join members twin using (email_hash) where self.id = ${memberId}))`;

/**
 * Report `r` is for this curator. One about them is not, or they would learn who filed it. Nor is
 * a man's own report of a women-only table, or filing one would show him its host.
 */
export const isForCurator = (curator: Viewer, now: Date) => sql<boolean>`not (
  r.target_id = ${accountsOf(curator.id)}
  or (r.reporter_id = ${curator.id} and ${!canUseWomenOnly(curator, now)}::boolean
    and r.evidence @> '{"table": {"womenOnly": true}}'))`;

/** A member's accounts, oldest first. Curators are kept from their own. */
export async function findAccounts(db: Db, curator: Viewer, memberId: string) {
  const accounts = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', accountsOf(memberId))
    .orderBy('createdAt')
    .execute();
  const member = accounts.find(({ id }) => id === memberId);
  if (!member) throw new Refusal('not_found');
  if (accounts.some(({ id }) => id === curator.id)) {
    throw new Refusal('forbidden', { problem: 'ownFile' });
  }
  return { member, accounts };
}

export async function findReport(db: Db, curator: Viewer, now: Date, id: string) {
  const report = await db
    .selectFrom('reports as r')
    .selectAll()
    .where('id', '=', id)
    .where(isForCurator(curator, now))
    .executeTakeFirst();
  if (!report) throw new Refusal('not_found');
  return report;
}
