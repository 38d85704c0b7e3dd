import type { Point } from '@sdt/core';
import * as Location from 'expo-location';
import { FIX_WITHIN_MS, roughly, type Fix } from './position-fix';

async function read(ask: boolean, exact: boolean): Promise<Point> {
  const recent = exact ? null : await Location.getLastKnownPositionAsync({ maxAge: 300_000 });
  const { coords } =
    recent ??
    (await Location.getCurrentPositionAsync({
      accuracy: exact ? Location.Accuracy.High : Location.Accuracy.Balanced,
      // Closing Android's "Turn on location?" returns to the app, which would then ask again.
      mayShowUserSettingsDialog: ask,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** With `ask`, the system may show its prompts. `exact` skips remembered positions. */
export async function findPosition({ ask = false, exact = false }): Promise<Fix> {
  const { granted } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return 'denied';

  // expo-location has no time-out, and indoors a fix may never come.
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('unavailable'), FIX_WITHIN_MS);
    void read(ask, exact)
      .then(roughly, (): Fix => 'unavailable')
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
