import { createHmac } from 'node:crypto';
import type { Db } from '../../db/schema';
import { loadSecret } from '../../db/secrets';
import type { Account } from '../../services/identity';

/** What a member's row records of the address on their token. */
export async function emailColumnsOf(db: Db, { email, emailVerified }: Account) {
  const key = await loadSecret(db, 'email-hash');
  const emailHash =
    email && createHmac('sha256', key).update(email.toLowerCase()).digest('base64url');
  return { email, emailVerified, emailHash };
}
