import { HOUR } from '@sdt/core';
import { createMember, ok, refused } from '@sdt/testkit';
import { startS3 } from '@sdt/testkit/stand-ins/s3';
import { serverForFile } from '@sdt/testkit/vitest';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { storedFileKeys } from '../src/features/photos/stored-files';
import { openPhotoStore } from '../src/services/photos';

const s3 = await startS3();
afterAll(s3.close);
const server = await serverForFile({ env: { ...s3.env, LOG_LEVEL: 'silent' } });
const { db, photoStore } = server.context;
const member = await createMember(server);

const create = { width: 8, height: 8, channels: 3, background: 'red' };
const upload = { bytes: await sharp({ create }).png().toBuffer(), contentType: 'image/png' };

test('photos go to the bucket, are served from it and are deleted from it', async () => {
  const { photoUrl } = await ok(member.api.setPhoto({ upload }));
  expect(s3.objects.size).toBe(3);
  expect(await db.selectFrom('photoFiles').select('key').execute()).toEqual([]);
  expect([...s3.objects.values()]).toContainEqual(
    Buffer.from(await (await fetch(photoUrl)).arrayBuffer()),
  );

  await ok(member.api.removePhoto());
  await server.drain();
  expect(s3.objects.size).toBe(0);
});

test('while the bucket is down nothing is lost, and the failed upload is swept up', async () => {
  const { photoUrl } = await ok(member.api.setPhoto({ upload }));
  s3.goDown();
  expect((await refused(member.api.setPhoto({ upload }))).code).toBe('unavailable');
  expect((await fetch(photoUrl)).status).toBe(503);

  s3.recover();
  await server.travelTo(server.now().getTime() + HOUR);
  expect((await ok(member.api.getMe())).photoUrl).toBe(photoUrl);
  expect((await fetch(photoUrl)).status).toBe(200);
  expect(await storedFileKeys(db)).toHaveLength(3);
});

test('files from before the bucket was set can still be read and removed', async () => {
  await openPhotoStore({ env: {}, db }).write('earlier', upload.bytes);
  expect(await photoStore.read('earlier')).toEqual(upload.bytes);
  await photoStore.remove('earlier');
  expect(await photoStore.read('earlier')).toBeUndefined();
});

test('a half-set bucket is refused by name, and the doctor finds a wrong one', async () => {
  const open = (env) => openPhotoStore({ env: { ...s3.env, ...env }, db });
  expect(() => open({ S3_BUCKET: '' })).toThrow(/S3_BUCKET/);
  expect(await open({}).checks[0].run()).toBe('wrote, read and deleted an object');
  await expect(open({ S3_BUCKET: 'other' }).checks[0].run()).rejects.toThrow(/NoSuchBucket/);
});
