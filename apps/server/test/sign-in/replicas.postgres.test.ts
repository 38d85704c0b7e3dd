import { createStorage, signUp, spawnServer } from '@sdt/testkit';
import { startSmtp } from '@sdt/testkit/stand-ins/smtp';
import { expect, onTestFinished, test } from 'vitest';
import { call, codeOf } from './sdk';

test('replicas that start together share keys, and a reset on one signs out on the other', async () => {
  const smtp = await startSmtp();
  const storage = await createStorage();
  const [one, two] = await Promise.all([1, 2].map(() => spawnServer({ storage, env: smtp.env })));
  onTestFinished(async () => {
    await Promise.all([one.close(), two.close()]);
    await Promise.all([smtp.close(), storage.remove()]);
  });

  const { email, token } = await signUp(one);
  const headers = { authorization: `Bearer ${await token()}` };
  const answer = async () =>
    (await (await fetch(`${two.url}/v1/me`, { headers })).json()).error.code;
  expect(await answer()).toBe('profile_missing');

  await call(two, 'sendOobCode', { requestType: 'PASSWORD_RESET', email });
  await Promise.all([one.drain(), two.drain()]);
  expect(smtp.mailTo(email)).toHaveLength(1);
  const oobCode = codeOf(smtp.mailTo(email)[0].link);
  await call(one, 'resetPassword', { oobCode, newPassword: 'a new password' });
  expect(await answer()).toBe('unauthenticated');
});
