import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { readPhoto } from './photos';

interface PhotoRequest {
  Params: { id: string };
  Querystring: { size?: string };
}

export function servePhotos(app: FastifyInstance, ctx: Context): void {
  app.get<PhotoRequest>('/photos/:id', async ({ params: { id }, query }, reply) => {
    const size = Number(query.size) || undefined;
    const file = /^[0-9a-f]{32}$/.test(id) ? await readPhoto(ctx, id, size) : undefined;
    if (!file) throw new Refusal('not_found');
    return reply
      .headers({
        'content-type': 'image/jpeg',
        // No shared cache may go on serving a photo that was removed.
        'cache-control': 'private, max-age=86400, immutable',
        'cross-origin-resource-policy': 'cross-origin',
        'x-content-type-options': 'nosniff',
        'x-robots-tag': 'noindex',
      })
      .send(file);
  });
}
