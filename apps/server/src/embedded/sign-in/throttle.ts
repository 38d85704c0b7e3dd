import { createHash } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@sdt/core';
import ipaddr from 'ipaddr.js';
import type { Foundation } from '../../foundation';
import { spend, type Allowance } from '../../http/rate-limits';

type Counted = 'network' | 'email' | 'both';

const limit = (name: string, by: Counted, max: number, perMs: number) => ({
  by,
  allowance: { name, max, perMs } satisfies Allowance,
});

// A network's share is sized for a hostel's Wi-Fi. The order matters: one network that guesses at
// one address is stopped before it spends that address's share and locks its owner out.
const limits = {
  signUp: [limit('sign-up', 'network', 300, HOUR)],
  signIn: [
    limit('sign-in-network', 'network', 600, 10 * MINUTE),
    limit('sign-in-guess', 'both', 15, 10 * MINUTE),
    limit('sign-in-email', 'email', 150, HOUR),
  ],
  mail: [
    limit('mail-network', 'network', 400, HOUR),
    limit('mail-burst', 'email', 6, 10 * MINUTE),
    limit('mail-email', 'email', 30, DAY),
  ],
};

/** One IPv6 subscriber holds a whole /64. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export async function throttle(
  foundation: Foundation,
  action: keyof typeof limits,
  { ip, email }: { ip: string; email: string },
): Promise<void> {
  const network = networkOf(ip);
  const keys = { network, email, both: `${network} ${email}` };
  for (const { by, allowance } of limits[action]) {
    await spend(foundation, allowance, createHash('sha256').update(keys[by]).digest('base64url'));
  }
}
