import { DAY } from '@sdt/core';
import { serverForFile } from '@sdt/testkit/vitest';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { expect, test } from 'vitest';
import { freshEmail, newDevice, PASSWORD } from './sdk';

const server = await serverForFile();

test.each([200, -200])('a session survives the server’s clock moving by %i days', async (days) => {
  const { user } = await createUserWithEmailAndPassword(
    newDevice(server.url),
    freshEmail(),
    PASSWORD,
  );
  await server.travelTo(server.now().getTime() + days * DAY);

  await user.reload();
  const account = await server.context.identity.verify(await user.getIdToken(true));
  expect(account).toMatchObject({ id: user.uid, email: user.email, emailVerified: false });
});
