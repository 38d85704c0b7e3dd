import * as Location from 'expo-location';
import { findPosition } from './position';
import { FIX_WITHIN_MS } from './position-fix';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));
afterEach(() => jest.useRealTimers());

test('a position is rounded before it leaves the phone', async () => {
  const coords = { latitude: 38.712345, longitude: -9.130789 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });
  expect(await findPosition({})).toEqual({ lat: 38.712, lon: -9.131 });
});

test.each([true, false])('Android may ask to turn location on only if we ask: %s', async (ask) => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'));
  expect(await findPosition({ ask })).toBe('unavailable');
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: ask }),
  );
});

test('a fix that never comes is given up', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const fix = findPosition({ ask: true });
  await jest.advanceTimersByTimeAsync(FIX_WITHIN_MS);
  expect(await fix).toBe('unavailable');
});
