import type { Feature } from '../../feature';
import { mountProtocol } from './protocol';

export const embeddedSignIn: Feature = {
  mount(app, { identity }) {
    if (identity.embedded) mountProtocol(app, identity.embedded);
  },
};
