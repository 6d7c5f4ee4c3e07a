/** Going back changes the browser's address only later, and a reload before then would undo it. */
export function showAddress(path: string | undefined): void {
  if (path) history.replaceState(history.state, '', path);
}
