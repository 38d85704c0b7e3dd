import type { Feature } from '../../feature';
import { sendLinks } from './mailing';
import { mountPages } from './pages';
import { mountProtocol } from './protocol';

export const embeddedSignIn: Feature = {
  sweeps: [sendLinks],
  mount(app, { identity }) {
    if (!identity.embedded) return;
    mountProtocol(app, identity.embedded);
    mountPages(app, identity.embedded);
  },
};
