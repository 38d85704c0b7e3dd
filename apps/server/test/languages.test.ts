import { createClient } from '@sdt/client';
import { api } from '@sdt/core';
import { createMember, hostTable, refused, seatGuests } from '@sdt/testkit';
import { outlineOf } from '@sdt/testkit/catalogues';
import { serverForFile } from '@sdt/testkit/vitest';
import { expect, test } from 'vitest';
import { en } from '../src/features/notifications/wording/en';
import { es } from '../src/features/notifications/wording/es';
import { pt } from '../src/features/notifications/wording/pt';
import { inboxOf } from './support';

const server = await serverForFile({ at: '2027-01-10T12:00Z' });

test.each(Object.entries({ es, pt }))('%s lacks no notice or placeholder', (_, catalogue) => {
  expect(outlineOf(catalogue)).toEqual(outlineOf(en));
});

test('a notification is in the language of the member who gets it', async () => {
  const host = await createMember(server, { locale: 'pt' });
  const guest = await createMember(server, { locale: 'es', displayName: 'Sample $t(someone)' });
  await seatGuests(await hostTable(server, host, { title: '{{when}} & <b>' }), guest);
  expect(await inboxOf(host)).toMatchObject([
    {
      title: 'Sample $t(someone) entrou na sua mesa',
      body: expect.stringMatching(/^{{when}} & <b>, ter.*12.*jan.*19:00$/),
    },
  ]);
});

test('an error is in the first language of the request that we speak', async () => {
  const { token } = await createMember(server);
  const client = createClient(api, {
    baseUrl: server.url,
    getToken: token,
    getLocale: () => 'fr-FR, es-MX;q=0.8',
  });
  expect((await refused(client.updateMe({ body: { displayName: 'x' } }))).fields).toEqual({
    displayName: 'Usa al menos 2 caracteres.',
  });
});
