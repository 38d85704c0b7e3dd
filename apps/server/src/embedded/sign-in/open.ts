import * as z from 'zod';
import type { Foundation } from '../../foundation';
import type { Mail } from '../../services/mail';
import { readSettings } from '../../settings/read';
import { openTokens } from './tokens';

const costError = 'must be a whole number from 1 to 17';

const variables = {
  PASSWORD_COST: z.coerce
    .number(costError)
    .int(costError)
    .min(1, costError)
    .max(17, costError)
    .default(14),
};

export async function openEmbeddedSignIn(foundation: Foundation, mail: Mail) {
  const { PASSWORD_COST: passwordCost } = readSettings(foundation.env, variables);
  return { ...foundation, mail, passwordCost, tokens: await openTokens(foundation) };
}

/** What the embedded sign-in's use cases reach. */
export type EmbeddedSignIn = Awaited<ReturnType<typeof openEmbeddedSignIn>>;
