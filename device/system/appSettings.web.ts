import { Refusal } from '@/utils/errors';

/** A page cannot open the browser's settings, so it says where they are. */
export function openAppSettings(): Promise<void> {
  return Promise.reject(
    new Refusal('In a browser, use the site settings button beside the address to allow access.'),
  );
}
