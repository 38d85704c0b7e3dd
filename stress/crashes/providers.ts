import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { createClient } from '@sdt/client';
import { api, DAY, MINUTE } from '@sdt/core';
import { createMember, hostTable, ok, on, refused, signUp } from '@sdt/testkit';
import type { SpawnedServer } from '@sdt/testkit';
import { startFirebase } from '@sdt/testkit/stand-ins/firebase';
import { startS3 } from '@sdt/testkit/stand-ins/s3';
import { startSmtp } from '@sdt/testkit/stand-ins/smtp';
import sharp from 'sharp';
import type { Run, Scenario } from '../scenario';
import { startRelay } from '../support/relay';
import { ownPostgres, ownServer, ownStorage } from '../support/rig';

const LOGIN_PAGE = '<html><h1>Please sign in to this network';

const outages: Record<string, (caller: Socket) => void> = {
  hanging: (caller) => caller.resume(),
  failing: (caller) => caller.destroy(),
  rubbish: (caller) =>
    caller
      .resume()
      .end(`HTTP/1.1 200 OK\r\ncontent-type: text/html\r\nconnection: close\r\n\r\n${LOGIN_PAGE}`),
};

type During = (check: () => Promise<void>) => Promise<void>;

/** A server whose provider is behind a relay, and `round` once for each way that it can break. */
async function throughOutages<Setting extends string>(
  run: Run,
  postgresUrl: string,
  [env, setting]: [Record<Setting, string>, NoInfer<Setting>],
  round: (server: SpawnedServer, during: During) => Promise<void>,
): Promise<void> {
  const relay = await startRelay(run);
  const server = await ownServer(run, await ownStorage(run, postgresUrl), {
    env: { ...env, [setting]: relay.insteadOf(env[setting]), LOG_LEVEL: 'silent' },
  });
  relay.forwardTo(env[setting]);
  for (const [name, outage] of Object.entries(outages)) {
    await round(server, async (check) => {
      relay.answerWith(outage);
      await check();
      relay.forwardTo(env[setting]);
    }).catch((cause: unknown) => {
      throw new Error(`With ${setting} ${name}`, { cause });
    });
  }
}

const wait = (server: SpawnedServer, ms: number) => server.travelTo(server.now().getTime() + ms);

async function firebaseKeys(run: Run, postgresUrl: string): Promise<void> {
  const google = await startFirebase();
  run.defer(google.close);
  await throughOutages(
    run,
    postgresUrl,
    [google.env, 'FIREBASE_ENDPOINT'],
    async (server, during) => {
      await wait(server, DAY);
      const token = await google.idToken(server.now());
      const member = createClient(api, { baseUrl: server.url, getToken: async () => token });
      // Anything that reads as a bad token would sign the member out.
      await during(async () => assert.equal((await refused(member.getMe())).code, 'unavailable'));
      assert.equal((await refused(member.getMe())).code, 'profile_missing');
    },
  );
}

async function firebaseDeletion(run: Run, postgresUrl: string): Promise<void> {
  const google = await startFirebase();
  run.defer(google.close);
  await throughOutages(
    run,
    postgresUrl,
    [google.env, 'FIREBASE_ENDPOINT'],
    async (server, during) => {
      const localId = randomUUID();
      google.state.users.set(localId, { localId, email: 'sample@example.com' });
      const token = await google.idToken(server.now(), { sub: localId });
      const member = createClient(api, { baseUrl: server.url, getToken: async () => token });
      await refused(member.getMe());
      await during(async () => {
        await ok(member.deleteMe());
        assert.equal((await refused(member.getMe())).code, 'unauthenticated');
        await server.drain();
      });
      await wait(server, MINUTE);
      assert.ok(!google.state.users.has(localId), 'The sign-in was never deleted.');
    },
  );
}

async function smtp(run: Run, postgresUrl: string): Promise<void> {
  const mail = await startSmtp();
  run.defer(mail.close);
  await throughOutages(run, postgresUrl, [mail.env, 'SMTP_URL'], async (server, during) => {
    const { email } = await signUp(server);
    await during(async () => {
      const reply = await fetch(
        `${server.url}/identitytoolkit.googleapis.com/v1/accounts:sendOobCode?key=test`,
        {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ requestType: 'PASSWORD_RESET', email }),
        },
      );
      assert.equal(reply.status, 200);
      await server.drain();
    });
    await wait(server, MINUTE);
    assert.equal(mail.mailTo(email).length, 1);
  });
}

async function s3(run: Run, postgresUrl: string): Promise<void> {
  const bucket = await startS3();
  run.defer(bucket.close);
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  const upload = {
    bytes: new Uint8Array(await picture.png().toBuffer()),
    contentType: 'image/png',
  };

  await throughOutages(run, postgresUrl, [bucket.env, 'S3_ENDPOINT'], async (server, during) => {
    const [host, guest] = [await createMember(server), await createMember(server)];
    const table = await hostTable(server, host);
    const { photoUrl } = await ok(guest.api.setPhoto({ upload }));
    const photoStatus = async () => (await fetch(photoUrl ?? '')).status;
    await during(async () => {
      const [saving, reading] = await Promise.all([
        refused(guest.api.setPhoto({ upload })),
        photoStatus(),
        ok(guest.api.askForSeat(on(table))),
      ]);
      assert.deepEqual([saving.code, reading], ['unavailable', 503]);
    });
    assert.equal((await ok(guest.api.getMe())).photoUrl, photoUrl);
    assert.equal(await photoStatus(), 200);
  });
}

/** Pusher, FCM, APNs and the geocoders meet the same three outages in the server's own tests. */
export const providers: Scenario = async (run) => {
  const { url } = await ownPostgres(run, { settings: { fsync: 'off' } });
  await Promise.all([firebaseKeys, firebaseDeletion, smtp, s3].map((check) => check(run, url)));
  return 'Firebase, SMTP and S3 each hung, failed and answered rubbish; nothing was lost';
};
