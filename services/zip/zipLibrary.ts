/** Run on first use, since it would slow the launch. `import()` would need the network in a browser. */
export const zipLibrary = (): typeof import('./library') =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./library') as typeof import('./library');
