const MOST_RESULTS = 2_000;
/** Longer text seldom repeats, and would fill the memory. */
const LONGEST_TEXT = 200;

/** For work on text that repeats, as a series does across items. Its results must not be changed. */
export function remembering<T>(work: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => {
    if (text.length > LONGEST_TEXT) return work(text);
    let result = results.get(text);
    if (result !== undefined) return result;
    if (results.size === MOST_RESULTS) results.clear();
    results.set(text, (result = work(text)));
    return result;
  };
}
