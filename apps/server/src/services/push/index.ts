import type { DevicePlatform } from '@sdt/core';
import type { Foundation } from '../../foundation';
import { openApns } from './apns';
import { openFcm } from './fcm';
import { TIMEOUT, type Outcome, type Push, type PushProvider } from './provider';

export type { Outcome, Push };

/** FCM for Android and APNs for iOS. A platform whose provider is not set gets no pushes. */
export async function openPush(foundation: Pick<Foundation, 'env' | 'clock'>) {
  const { clock } = foundation;
  const providers: Record<DevicePlatform, PushProvider | null> = {
    android: await openFcm(foundation),
    ios: openApns(foundation),
  };
  const configured = Object.values(providers).filter((provider) => provider !== null);
  const timedOutAt = { android: -Infinity, ios: -Infinity };

  return {
    reaches: (platform: DevicePlatform): boolean => providers[platform] !== null,

    /** Never rejects. */
    async send(platform: DevicePlatform, push: Push): Promise<Outcome> {
      const provider = providers[platform];
      if (!provider) return { result: 'refused', reason: 'No provider is set' };
      // A provider that hangs is left alone for a while, so that the other's pushes get through.
      if (Math.abs(clock.now().getTime() - timedOutAt[platform]) < TIMEOUT) {
        return { result: 'later', reason: 'Timed out' };
      }
      return provider.send(push).catch((error: Error) => {
        if (error.name === 'TimeoutError') timedOutAt[platform] = clock.now().getTime();
        return { result: 'later', reason: error.message.slice(0, 200) };
      });
    },

    checks: configured.map((provider) => ({ name: provider.name, run: () => check(provider) })),
    close: () => configured.forEach((provider) => provider.close?.()),
  };
}

async function check(provider: PushProvider): Promise<string> {
  const fault = await provider.diagnose().catch((error: Error) => error.message);
  if (fault !== null) throw new Error(`${fault}. ${provider.advice}`);
  return 'The key is accepted.';
}
