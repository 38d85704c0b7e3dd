import { signInAsync } from 'expo-apple-authentication';
import { createHash } from 'node:crypto';
import { askApple } from './apple';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(),
}));

test('Apple is sent the hash of a fresh nonce, and the nonce itself is kept for Firebase', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
  const [first, second] = [await askApple(), await askApple()];

  const hash = createHash('sha256').update(first.rawNonce).digest('hex');
  expect(signInAsync.mock.calls[0][0].nonce).toBe(hash);
  expect(second.rawNonce).not.toBe(first.rawNonce);
});

test('closing Apple’s sheet is not an error', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await askApple()).toBeNull();
});
