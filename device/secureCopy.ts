// The keychain's copy of the PIN's hash and salt. The database decides whether a PIN exists.
import { deleteItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'pin';

export function keepSecureCopy(value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(KEY) : setItemAsync(KEY, value);
}
