// The keychain's copy of the PIN's hash and salt. It is read only when the database has been lost.
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'pin';

export function keepSecureCopy(value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(KEY) : setItemAsync(KEY, value);
}

export function readSecureCopy(): Promise<string | null> {
  return getItemAsync(KEY);
}
