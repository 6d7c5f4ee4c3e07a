export function thousands(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${thousands(count)} ${count === 1 ? one : many}`;
}

/** Trims, and drops what SQLite cannot store: NUL and halves of a broken emoji. */
export function cleanText(text: string): string {
  return text.replace(/\0|\p{Surrogate}/gu, '').trim();
}

export function characterCount(text: string): number {
  return Array.from(text).length;
}
