import type { Feature } from '../../feature';
import { mountInvitePage } from './page';
import { mountPreviewImage } from './preview-image';

export const invites: Feature = {
  mount(app, ctx) {
    mountInvitePage(app, ctx);
    mountPreviewImage(app);
  },
};
