import { roundPosition, type Position } from '@swapshelf/contracts/distance';
import * as Location from 'expo-location';

const FRESH_FOR_MS = 15 * 60 * 1000;

/** Where the device is, to about a kilometre. Rejects without permission, asking only if told to. */
export async function devicePosition({ ask }: { ask: boolean }): Promise<Position> {
  const { granted } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) throw new Error('No permission to read the location');
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_FOR_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return roundPosition({ lat: coords.latitude, lng: coords.longitude });
}
