// One sheet's cells, with what its formulas, styles and links say about them.
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { advance, type Job } from '@/utils/job';

import { SheetRoom, checkPlace, isFilled, typedCell, type Cell, type Sheet } from '../cells';
import { inTurns } from '../inTurns';
import type { CellStyle } from './formats';
import { addressIn, gatheringOf, type Gathering } from './formulas';
import {
  checkPartSize,
  damagedWorkbook,
  placeOf,
  relationIdOf,
  relationsOf,
  unescaped,
  walk,
  type Attributes,
  type Part,
  type Parts,
} from './xml';

export interface Workbook {
  parts: Parts;
  styles: CellStyle[];
  sharedStrings?: Part;
  /** This app wrote it, so its text is exactly what was stored. */
  isOwn: boolean;
}

/** Besides its formulas, a total has a label, and at times a remark. */
const MOST_TYPED: Record<Gathering, number> = { ownColumn: 2, otherColumn: 1 };
const UNREAD_PARTS: Record<string, string> = {
  comments: 'Cell comments',
  threadedComment: 'Cell comments',
  drawing: 'Pictures and charts on the sheet',
};
/** A smaller sheet is read in seconds, and is refused as it is read. */
const SKIMMED_BYTES = 5_000_000;
const LAST_VALUE = /.*<c r="(\w+)"[^>]*>(?:<f[^>]*>(?:[^<]*<\/f>)?)?<(?:v>[^<]|is>)/s;
const TAIL = 2_048;

/** Finds a sheet to be past a limit in a tenth of the time that reading it would take. */
async function skim(part: Part, job: Job): Promise<void> {
  const room = new SheetRoom();
  let unpacked = 0;
  await part.unpack(async (bytes) => {
    checkPartSize((unpacked += bytes.length));
    const xml = new TextDecoder().decode(bytes);
    room.take(xml.match(/[^>]<\/v>|<\/is>/g)?.length ?? 0, 0);
    const [, reference] = LAST_VALUE.exec(xml.slice(-TAIL)) ?? [];
    if (reference) checkPlace(placeOf(reference));
  }, job);
}

/** Collects the runs of one string, without the readings that Japanese Excel adds to them. */
class Runs {
  private text = '';
  private before = '';

  open(name: string): void {
    if (name === 'rPh') this.before = this.text;
  }

  close(name: string, text: string): void {
    if (name === 't') this.text += text;
    else if (name === 'rPh') this.text = this.before;
  }

  take(): string {
    const { text } = this;
    this.text = '';
    // A copy, since a slice would keep its whole piece of the file in memory.
    return unescaped(` ${text}`.slice(1));
  }
}

/** Reads only the strings that the sheet uses. `places` holds a row, a column and an index for each. */
async function fillSharedStrings(
  { rows }: Sheet,
  places: number[],
  book: Workbook,
  room: SheetRoom,
  job: Job,
): Promise<void> {
  const strings = new Map<number, string>();
  let last = -1;
  await inTurns(places.keys(), job, (at) => {
    if (at % 3 !== 2) return;
    strings.set(places[at]!, '');
    last = Math.max(last, places[at]!);
  });
  const runs = new Runs();
  let index = 0;
  function close(name: string, text: string) {
    if (name !== 'si') return strings.has(index) ? runs.close(name, text) : undefined;
    if (strings.has(index)) {
      const cell = typedCell(runs.take(), book.isOwn);
      room.take(0, cell.length);
      strings.set(index, cell);
    }
    index++;
  }
  const isDone = () => index > last;
  if (last >= 0)
    await walk(book.sharedStrings, { open: (name) => runs.open(name), close, isDone }, job);
  if (!isDone()) throw damagedWorkbook();
  await inTurns(places.keys(), job, (at) => {
    if (at % 3 === 0) rows[places[at]!]![places[at + 1]!] = strings.get(places[at + 2]!)!;
  });
}

export async function holdsValues(part: Part, job: Job): Promise<boolean> {
  let isFound = false;
  const close = (name: string, text: string) =>
    void (isFound ||= (name === 'v' || name === 't') && text !== '');
  await walk(part, { close, isDone: () => isFound }, job).catch((error: unknown) => {
    // It is offered, and says why it cannot be read once it is chosen.
    if (!(error instanceof Refusal)) throw error;
    isFound = true;
  });
  return isFound;
}

export async function readSheet(path: string, book: Workbook, job: Job): Promise<Sheet> {
  const part = book.parts.get(path);
  if (!part) throw damagedWorkbook();
  checkPartSize(part.size);
  if (part.size > SKIMMED_BYTES) await skim(part, job);
  const relations = await relationsOf(path, book.parts, job);
  const unread = new Set([...relations.values()].flatMap(({ kind }) => UNREAD_PARTS[kind] ?? []));
  const sheet = {
    rows: [] as Cell[][],
    summaries: new Set<number>(),
    standingOut: new Set<number>(),
    marked: new Set<number>(),
    links: new Map<number, Map<number, string>>(),
  };
  const { rows, links } = sheet;
  const room = new SheetRoom();
  const runs = new Runs();
  const sharedPlaces: number[] = [];
  const sharedFormulas = new Map<string, Gathering | undefined>();
  const merges: string[] = [];
  /** By column: how many more of its cells are calculated than typed. */
  const calculated: number[] = [];
  let [row, col, typed, lastRow] = [-1, -1, 0, 0];
  let [cell, formulaTag] = [{} as Attributes, {} as Attributes];
  let [stored, formula] = [undefined, undefined] as (string | undefined)[];
  let gathering: Gathering | undefined;

  function addLink(place: { row: number; col: number }, address: string) {
    room.take(0, address.length);
    links.set(
      place.col,
      (links.get(place.col) ?? new Map<number, string>()).set(place.row, address),
    );
  }

  function noteHyperlink(link: Attributes) {
    const address = relations.get(relationIdOf(link))?.target;
    if (!address) return;
    // Excel stores what follows an address's # apart from it.
    const fragment = link.location && !address.includes('#') ? `#${unescaped(link.location)}` : '';
    addLink(placeOf(link.ref?.split(':')[0] ?? ''), address + fragment);
  }

  function noteFormula(text: string) {
    const { si } = formulaTag;
    const own = text ? gatheringOf(text, row, col) : sharedFormulas.get(si ?? '');
    if (text && si) sharedFormulas.set(si, own);
    if (gathering !== 'ownColumn') gathering = own ?? gathering;
    const address = addressIn(text);
    if (address) addLink({ row, col }, address);
    if (address === null) unread.add('Link addresses that a formula puts together');
    if (/\bIMAGE\(/i.test(text)) unread.add(UNREAD_PARTS.drawing!);
    if (!stored && cell.t !== 'str') unread.add('Formulas that were saved without their results');
  }

  function valueOf(text: string, style: CellStyle): Cell {
    if (cell.t === 'b') return text === '1' || text === 'true' ? 'Yes' : 'No';
    if (cell.t === 's') return '';
    const number = !cell.t || cell.t === 'n' ? Number(text) : NaN;
    if (Number.isFinite(number)) return style.show(number, formula !== undefined);
    room.take(0, text.length);
    return typedCell(text, book.isOwn);
  }

  function endCell() {
    if (formula !== undefined) noteFormula(formula);
    if (!stored) return;
    if (cell.vm) return void unread.add(UNREAD_PARTS.drawing!);
    if (!(row >= 0 && col >= 0)) throw damagedWorkbook();
    checkPlace({ row, col });
    const style = book.styles[Number(cell.s)] ?? book.styles[0]!;
    while (rows.length <= row) rows.push([]);
    const cells = rows[row]!;
    if (!cells.length && style.standsOut) sheet.standingOut.add(row);
    if (style.isMarked) sheet.marked.add(row);
    room.take(Math.max(0, col + 1 - cells.length), 0);
    while (cells.length < col) cells.push('');
    cells[col] = valueOf(stored, style);
    if (cell.t === 's') sharedPlaces.push(row, col, Number(stored));
    calculated[col] = (calculated[col] ?? 0) + (formula === undefined ? -1 : 1);
    if (formula === undefined && cell.t !== 'b') typed++;
  }

  function open(name: string, attributes: () => Attributes) {
    if (name === 'c') {
      cell = attributes();
      col = cell.r ? placeOf(cell.r).col : col + 1;
      stored = formula = undefined;
    } else if (name === 'v') return;
    else if (name === 'row') {
      row = Number(attributes().r ?? row + 2) - 1;
      [col, typed, gathering] = [-1, 0, undefined];
    } else if (name === 'f') formulaTag = attributes();
    else if (name === 'dimension') lastRow = placeOf(attributes().ref?.split(':')[1] ?? '').row;
    else if (name === 'mergeCell') merges.push(attributes().ref ?? '');
    else if (name === 'hyperlink') noteHyperlink(attributes());
    else runs.open(name);
  }

  function close(name: string, text: string) {
    if (name === 'v') stored = cell.t === 'str' ? unescaped(text) : text;
    else if (name === 'c') endCell();
    else if (name === 'f') formula = unescaped(text);
    else if (name === 'is') stored = runs.take();
    else if (name !== 'row') runs.close(name, text);
    else {
      if (gathering && typed <= MOST_TYPED[gathering]) sheet.summaries.add(row);
      if (row <= lastRow && lastRow < LIMITS.sheetRows) advance(job, row, lastRow + 1);
    }
  }

  await walk(part, { open, close }, job);
  await fillSharedStrings(sheet, sharedPlaces, book, room, job);
  await inTurns(rows, job, (cells) => {
    while (cells.length && !isFilled(cells[cells.length - 1])) cells.pop();
  });
  await inTurns(merges, job, (range) => {
    const [from, to = from] = range.split(':').map(placeOf);
    const merged = rows[from!.row]?.[from!.col];
    if (!isFilled(merged)) return;
    if (to!.col > from!.col) sheet.standingOut.add(from!.row);
    // A cell merged down several rows, as a series often is, speaks for each of them.
    for (const cells of rows.slice(from!.row + 1, to!.row + 1).filter(({ length }) => length)) {
      while (cells.length < from!.col) cells.push('');
      cells[from!.col] = merged;
    }
  });
  const calculatedColumns = new Set(calculated.flatMap((lead, at) => (lead >= 0 ? [at] : [])));
  return { ...sheet, calculatedColumns, unread: [...unread] };
}
