// A browser has no keychain, so the copy goes where a damaged database cannot take it along.
const KEY = 'pin';

export async function keepSecureCopy(value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, value);
}

export async function readSecureCopy(): Promise<string | null> {
  return localStorage.getItem(KEY);
}
