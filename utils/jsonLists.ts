// Reads a JSON object of long lists of records piece by piece, so that neither its text nor one
// parse is large. After text that is no JSON, it carries on at the next object that is.
import { attempt } from 'es-toolkit';

const STRING_BODY = String.raw`"[^"\\\0-\x1f]*(?:\\[^][^"\\\0-\x1f]*)*`;
/** Stops at a bracket, and at whatever cannot be JSON, so that damage cannot run on. */
const UP_TO_BRACKET = new RegExp(
  String.raw`(?:${STRING_BODY}"|[\s,:\d.+\-eE]+|true|false|null)*`,
  'y',
);
/** A string or a word that the next piece may finish. */
const UNFINISHED = new RegExp(String.raw`(?:${STRING_BODY}\\?|[a-z]{0,4})$`, 'y');
const OBJECT_START = /\{\s*(?:["}]|$)/g;
const LIST_NAME = /"(\w+)"\s*:\s*\[\s*$/;
const LONGEST_RECORD = 2 ** 26;
const LONGEST_GAP = 2 ** 20;

export interface Found {
  record: Record<string, unknown>;
  /** Null unless it stands where a record of that list should. */
  list: string | null;
  /** The text since the last record that was taken. */
  gap: string;
  length: number;
}

export interface ListReader {
  push(text: string): void;
  /** The text after the last record that was taken. */
  end(): string;
}

function matchEnd(pattern: RegExp, text: string, from: number): number | null {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex : null;
}

/** `take` answers false for an object that is no record. The search then goes on inside it. */
export function listReader(take: (found: Found) => boolean): ListReader {
  let [text, gap] = ['', ''];
  let list: string | null = null;
  let isBeforeOuter = true;
  /** Between objects `depth` is 0. Inside one, `start` is where it began. */
  let [at, start, depth] = [0, 0, 0];

  function skipTo(end: number): void {
    gap = (gap + text.slice(start, end)).slice(-LONGEST_GAP);
    [at, start, depth] = [end, end, 0];
  }

  function offer(): void {
    const [, record] = attempt(() => JSON.parse(text.slice(start, at)) as Found['record']);
    const isNext = gap.length < 100 && gap.trim() === ',';
    const inList = isNext ? list : (LIST_NAME.exec(gap.slice(-100))?.[1] ?? null);
    if (!record || !take({ record, list: inList, gap, length: at - start }))
      return skipTo(start + 1);
    [list, gap, start] = [inList, '', at];
  }

  /** False when it needs more text. */
  function step(isLast: boolean): boolean {
    if (!depth) {
      OBJECT_START.lastIndex = at;
      const next = OBJECT_START.exec(text)?.index;
      skipTo(next ?? text.length);
      if (next === undefined) return false;
      if (isBeforeOuter && !gap.trim()) skipTo(next + 1);
      else [at, depth] = [next + 1, 1];
      isBeforeOuter = false;
      return true;
    }
    at = matchEnd(UP_TO_BRACKET, text, at)!;
    const bracket = text[at];
    if (bracket === '{' || bracket === '[') depth += 1;
    else if (bracket === '}' || bracket === ']') depth -= 1;
    else {
      const mayGoOn = !isLast && text.length - start < LONGEST_RECORD;
      if (mayGoOn && matchEnd(UNFINISHED, text, at) !== null) return false;
      skipTo(start + 1);
      return true;
    }
    at += 1;
    if (!depth) offer();
    return true;
  }

  return {
    push(more) {
      [text, at, start] = [text.slice(start) + more, at - start, 0];
      while (step(false));
    },
    end() {
      while (step(true));
      return gap;
    },
  };
}
