// Reads a JSON object of long lists piece by piece, so that neither its text nor one parse is large.
import { attempt } from 'es-toolkit';

/** Everything up to the next bracket that is not inside a string, or up to an unfinished string. */
const UP_TO_BRACKET = /(?:[^"{}[\]]+|"[^"\\]*(?:\\[^][^"\\]*)*")*/y;
const LAST_KEY = /"(\w+)"\s*:\s*$/;

const parsed = (json: string): unknown => attempt((): unknown => JSON.parse(json))[1];

export interface ListReader {
  push(text: string): void;
  /** The object with its lists emptied. Null unless the text was whole. */
  end(): unknown;
}

/** `visit` gets each record under its list's name, or null for one that is not valid JSON. */
export function listReader(visit: (list: string, record: unknown) => void): ListReader {
  let [text, outline, list] = ['', '', ''];
  let [at, recordStart, depth] = [0, 0, 0];

  function passBracket(bracket: string): void {
    const opens = bracket === '{' || bracket === '[';
    if (!opens) depth -= 1;
    if (depth === 1 && opens) list = LAST_KEY.exec(outline.slice(-100))?.[1] ?? '';
    if (depth < 2) outline += bracket;
    else if (depth === 2 && opens) recordStart = at;
    else if (depth === 2) visit(list, parsed(text.slice(recordStart, at + 1)));
    if (opens) depth += 1;
    at += 1;
  }

  return {
    push(more) {
      const done = depth > 2 ? recordStart : at;
      [text, at, recordStart] = [text.slice(done) + more, at - done, 0];
      for (;;) {
        UP_TO_BRACKET.lastIndex = at;
        UP_TO_BRACKET.test(text);
        if (depth < 2) outline += text.slice(at, UP_TO_BRACKET.lastIndex);
        at = UP_TO_BRACKET.lastIndex;
        const next = text[at];
        if (next === undefined || next === '"') return;
        passBracket(next);
      }
    },
    end: () => (at < text.length ? null : parsed(outline)),
  };
}
