// Importing react-native-maps crashes a page.
export function missingMapReason(): string {
  return 'Maps are drawn in the phone app, not in the browser.';
}

export function PlatformMap(): null {
  return null;
}
