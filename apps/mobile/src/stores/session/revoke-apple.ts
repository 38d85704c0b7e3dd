import { SECOND } from '@sdt/core/plain';
import type { Auth } from 'firebase/auth';
import { askApple, bundleId } from '../../platform/apple';

export const APPLE = 'apple.com';

const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/** Apple requires this before an account is deleted. False if the member backs out. */
export async function revokeApple({ config, currentUser }: Auth): Promise<boolean> {
  const usesApple = currentUser?.providerData.some(({ providerId }) => providerId === APPLE);
  // Only the iOS app has a bundle id that Apple knows, and can get a code from it.
  if (!currentUser || !usesApple || !bundleId) return true;
  const proof = await askApple();
  if (!proof) return false;

  // The SDK's revokeAccessToken labels its argument an access token, but iOS gives only a code.
  const reply = await fetch(`${REVOKE_URL}?key=${encodeURIComponent(config.apiKey)}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-ios-bundle-identifier': bundleId },
    body: JSON.stringify({
      providerId: APPLE,
      tokenType: 'CODE',
      token: proof.authorizationCode,
      idToken: await currentUser.getIdToken(),
    }),
    signal: AbortSignal.timeout(15 * SECOND),
  });
  if (!reply.ok) throw new Error(`Firebase answered ${reply.status} to revoking Apple's token`);
  return true;
}
