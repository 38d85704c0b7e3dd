import { findAccountByEmail, removeAccount } from '../../embedded/sign-in/accounts';
import { openEmbeddedSignIn } from '../../embedded/sign-in/open';
import type { Foundation } from '../../foundation';
import type { Identity } from './types';
import { createVerifier } from './verifier';

export type { Account } from './types';

export async function openIdentity(foundation: Foundation): Promise<Identity> {
  const { db, clock, origins } = foundation;
  const embedded = await openEmbeddedSignIn(foundation);
  return {
    get clientConfig() {
      const { projectId } = embedded.tokens.issuer;
      const authDomain = new URL(origins.public).host;
      return { apiKey: 'embedded', projectId, authDomain, embedded: true };
    },
    sendsMail: false,
    embedded,
    verify: createVerifier(embedded.tokens.issuer, clock),
    async findByEmail(email) {
      const found = await findAccountByEmail(db, email);
      return found
        ? { id: found.id, email: found.email, emailVerified: found.emailVerified }
        : null;
    },
    deleteAccount: (id) => removeAccount(db, id),
  };
}
