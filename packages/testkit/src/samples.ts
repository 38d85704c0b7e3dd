import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { ServerHandle } from './handle';
import { createMember, signIn } from './members';
import { ok } from './results';
import { hostTable, on, seatGuests } from './tables';

/** Text that tends to break on the way through a file. */
const AWKWARD = 'Açaí "quoted" \\ back\\slash, {braces}, \'NULL\', $1 and 🍜';

async function photoDigest(url: string, photoUrl: string | null): Promise<string> {
  const response = await fetch(url + new URL(photoUrl ?? '', url).pathname);
  return createHash('sha256')
    .update(Buffer.from(await response.arrayBuffer()))
    .digest('hex');
}

/** Signs in with a password, and reads back what that member made. */
export async function readSamples(url: string, { email, id }: Record<'email' | 'id', string>) {
  const { api: client } = await signIn({ url, now: () => new Date() }, email);
  const { bio, photoUrl } = await ok(client.getMe());
  const { title, startAt, seatsTaken } = await ok(client.getTable(on({ id })));
  const photo = await photoDigest(url, photoUrl);
  return { email, id, bio, photo, title, startAt, seatsTaken };
}

/** A host with a photo, a table and a guest. Resolves with what `readSamples` must find. */
export async function fillWithSamples(server: Pick<ServerHandle, 'url' | 'now'>) {
  const host = await createMember(server, { bio: AWKWARD, languages: ['pt', 'en'] });
  const canvas = { width: 300, height: 300, channels: 3, background: 'tomato' } as const;
  const bytes = await sharp({ create: canvas }).jpeg().toBuffer();
  await ok(host.api.setPhoto({ upload: { bytes, contentType: 'image/jpeg' } }));
  const table = await hostTable(server, host, { description: AWKWARD });
  await seatGuests(table, await createMember(server));
  return readSamples(server.url, { ...host, id: table.id });
}
