import type { Feature } from '../../feature';
import { sendLinks } from './mailing';
import { mountPages } from './pages';
import { mountProtocol } from './protocol';

export const embeddedSignIn: Feature = {
  sweeps: [sendLinks],
  mount(app, { identity, realtime }) {
    if (!identity.embedded) return;
    const signIn = { ...identity.embedded, realtime };
    mountProtocol(app, signIn);
    mountPages(app, signIn);
  },
};
