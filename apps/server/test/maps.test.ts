import { createHmac } from 'node:crypto';
import { createServer } from 'node:http';
import { serveWithOutages } from '@sdt/testkit/stand-ins/outages';
import { expect, onTestFinished, test } from 'vitest';
import { openMaps } from '../src/services/maps';

const secret = '00ff10a5'.repeat(8);
const env = { MAPTILER_TOKEN: `samplekey_${secret}` };

test('there is no map, and nothing to check, until MapTiler is set', () => {
  const maps = openMaps({ env: {} });
  expect([maps.urlFor({ lat: 1, lon: 2 }), maps.checks]).toEqual([null, []]);
});

test('a map has longitude first and its signature last, and never shows the secret', () => {
  const url = openMaps({ env }).urlFor({ lat: 38.7123456, lon: -9.13 });
  const [signed, signature] = url.split('&signature=');
  expect(signed).toBe(
    'https://api.maptiler.com/maps/streets-v2/static/-9.13,38.71235,15/600x300@2x.png?markers=-9.13,38.71235,red&key=samplekey',
  );
  const hmac = createHmac('sha256', Buffer.from(secret, 'hex')).update(signed);
  expect(signature).toBe(`${hmac.digest('base64url')}=`);
  // A client that re-encoded the address would break the signature.
  expect(new URL(url).href).toBe(url);
});

test('a plain API key, or a map without a token, is refused by name', () => {
  expect(() => openMaps({ env: { MAPTILER_TOKEN: 'plainkey' } })).toThrow(/MAPTILER_TOKEN/);
  expect(() => openMaps({ env: { MAPTILER_MAP_ID: 'basic' } })).toThrow(/MAPTILER_TOKEN/);
});

test('the doctor’s check wants a picture', async () => {
  const replies = [{ status: 200, headers: { 'content-type': 'image/png' } }, { status: 403 }];
  const standIn = await serveWithOutages(createServer(), () => replies.shift());
  onTestFinished(standIn.close);
  const [check] = openMaps({ env: { ...env, MAPTILER_URL: standIn.url } }).checks;
  expect(await check.run()).toBe('drew a signed map');
  await expect(check.run()).rejects.toThrow(/403.*MAPTILER_TOKEN/);
});
