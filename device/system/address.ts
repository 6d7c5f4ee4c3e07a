/** A phone has no address to reload. */
export function showAddress(_path: string | undefined): void {}
