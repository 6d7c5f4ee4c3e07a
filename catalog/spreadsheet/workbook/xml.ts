// Walks one part of a workbook a piece at a time, so that the screen gets its turns.
import { decode } from 'html-entities';
import { Parser } from 'saxen';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';

/** A file inside the workbook's ZIP. */
export interface Part {
  size: number;
  unpack(write: (bytes: Uint8Array) => Promise<void>, job: Job): Promise<void>;
}

export type Attributes = Partial<Record<string, string>>;

/** Names come without their prefix. Text and attributes are still escaped. */
interface Visitor {
  open?(name: string, attributes: () => Attributes): void;
  /** With the text since the last tag. */
  close?(name: string, text: string): void;
  /** Asked between pieces. */
  isDone?(): boolean;
}

const PIECE_BYTES = 16 * 1024;
/** Thirty times the longest cell that Excel allows. */
const LONGEST_TEXT = 1_000_000;
const DONE = new Error('The rest is not needed.');

export const damagedWorkbook = (cause?: unknown): Refusal =>
  new Refusal('This Excel file is damaged. Open it in your spreadsheet app and save it again.', {
    cause,
  });

export function checkPartSize(bytes: number): void {
  if (bytes <= LIMITS.workbookPartBytes) return;
  throw new Refusal(
    `A sheet can be up to ${LIMITS.workbookPartBytes / 2 ** 20} MB once unpacked. Save it as “CSV UTF-8”, which is much smaller.`,
  );
}

export function unescaped(xml = ''): string {
  const text = xml.includes('&') ? decode(xml, { level: 'xml' }) : xml;
  return text.includes('_x')
    ? text.replace(/_x([\da-f]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    : text;
}

export async function walk(part: Part | undefined, visitor: Visitor, job: Job): Promise<void> {
  if (!part) return;
  checkPartSize(part.size);
  const { open, close, isDone } = visitor;
  const bare = (name: string) => (name.length > 2 ? name.slice(name.indexOf(':') + 1) : name);
  let text = '';
  const parser = new Parser()
    .on('openTag', (name, attributes) => {
      text = '';
      open?.(bare(name), attributes);
    })
    .on('closeTag', (name) => close?.(bare(name), text))
    .on('text', (more) => void (text += more))
    .on('cdata', (more) => void (text += more.replaceAll('&', '&amp;')))
    .on('error', (error) => {
      throw damagedWorkbook(error);
    });

  const decoder = new TextDecoder();
  let [rest, unpacked] = ['', 0];
  async function write(bytes: Uint8Array) {
    checkPartSize((unpacked += bytes.length));
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      const xml = rest + decoder.decode(bytes.subarray(at, at + PIECE_BYTES), { stream: true });
      // The parser misreads a tag that is cut inside an attribute, so it gets whole tags only.
      const end = Math.max(0, xml.lastIndexOf('<'));
      parser.write(xml.slice(0, end));
      rest = xml.slice(end);
      if (rest.length > LONGEST_TEXT) throw damagedWorkbook();
      if (isDone?.()) throw DONE;
      await giveWay(job);
    }
  }
  try {
    await part.unpack(write, job);
    parser.write(rest).end();
  } catch (error) {
    if (error !== DONE) throw error;
  }
}

/** The attributes of each element, by its name. For the small parts. */
export async function elementsOf(part: Part | undefined, job: Job) {
  const found: [name: string, attributes: Attributes][] = [];
  await walk(part, { open: (name, attributes) => void found.push([name, attributes()]) }, job);
  return (wanted: string) => found.flatMap(([name, own]) => (name === wanted ? [own] : []));
}

/** The id by which an element points to another part, whatever its prefix. */
export const relationIdOf = (attributes: Attributes): string =>
  Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1] ?? '';

export interface Relation {
  /** The last word of its type, such as "styles". */
  kind: string;
  /** A part's path, or an outside address. */
  target: string;
}

export type Parts = ReadonlyMap<string, Part>;

export async function relationsOf(path: string, parts: Parts, job: Job) {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const relations = new Map<string, Relation>();
  const open = (name: string, attributes: () => Attributes) => {
    if (name !== 'Relationship') return;
    const { Id = '', Type = '', Target, TargetMode } = attributes();
    const target = unescaped(Target);
    const inside = target.startsWith('/') ? target.slice(1) : folder + target;
    const kind = Type.slice(Type.lastIndexOf('/') + 1);
    relations.set(Id, { kind, target: TargetMode === 'External' ? target : inside });
  };
  await walk(parts.get(`${folder}_rels/${path.slice(folder.length)}.rels`), { open }, job);
  return relations;
}

/** Of a reference such as B3, counted from 0. */
export function placeOf(reference: string): { row: number; col: number } {
  let [col, at] = [0, 0];
  for (let code; (code = reference.charCodeAt(at)) >= 65; at++) col = col * 26 + code - 64;
  return { row: Number(reference.slice(at)) - 1, col: col - 1 };
}
