import type { Config } from '@sdt/core';
import type { Foundation } from '../../foundation';

export interface Account {
  id: string;
  email: string | null;
  emailVerified: boolean;
}

export interface Identity {
  clientConfig: Config['firebase'];
  sendsMail: boolean;
  /** Null for any token that is not valid now. */
  verify(token: string): Promise<Account | null>;
  /** Succeeds for an account that is already gone. */
  deleteAccount(id: string): Promise<void>;
}

export async function openIdentity({ origins }: Foundation): Promise<Identity> {
  return {
    clientConfig: { apiKey: '', projectId: '', authDomain: origins.public, embedded: true },
    sendsMail: false,
    verify: async () => null,
    deleteAccount: async () => undefined,
  };
}
