import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import { Refusal } from '@/utils/errors';

import { requirePermission } from '../system/permissions';

const FIX_TIMEOUT_MS = 15_000;
const RECENT_FIX_MS = 2 * 60_000;

export async function currentPosition(): Promise<{ lat: number; lng: number }> {
  await requirePermission('location', Location.requestForegroundPermissionsAsync);
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Refusal('Location services are off. Turn them on, or type the coordinates.');
  }
  // The request has no time-out of its own and can hang indoors.
  const position = await withTimeout(
    () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    FIX_TIMEOUT_MS,
  ).catch(() => Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS }));
  if (!position)
    throw new Refusal('Your position could not be found. Try again, or type the coordinates.');
  return { lat: position.coords.latitude, lng: position.coords.longitude };
}
