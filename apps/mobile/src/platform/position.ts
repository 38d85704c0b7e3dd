import type { Point } from '@sdt/core';
import * as Location from 'expo-location';
import { roughly, type Fix } from './position-fix';

async function read(exact: boolean): Promise<Point> {
  const recent = exact ? null : await Location.getLastKnownPositionAsync({ maxAge: 300_000 });
  const accuracy = exact ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const { coords } = recent ?? (await Location.getCurrentPositionAsync({ accuracy }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** With `ask`, the system may show its permission prompt. `exact` skips remembered positions. */
export async function findPosition({ ask = false, exact = false }): Promise<Fix> {
  const { granted } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return 'denied';
  return read(exact).then(roughly, () => 'unavailable');
}
