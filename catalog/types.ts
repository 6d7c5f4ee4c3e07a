// The data model. The same records are stored, backed up and shown.
import type { TintName } from '@/constants/tints';

export interface Place {
  lat: number;
  lng: number;
  label: string;
}

export interface Stopwatch {
  elapsedMs: number;
  runningSince: string | null;
}

/** What an item stores for each type. An empty value is never stored: its key is absent. */
export interface ValueByType {
  text: string;
  notes: string;
  number: number;
  choices: string[];
  checkbox: boolean;
  date: string;
  time: string;
  rating: number;
  slider: number;
  photos: string[];
  videos: string[];
  audio: string[];
  sketch: string[];
  location: Place;
  url: string;
  phone: string;
  email: string;
  color: string;
  stopwatch: Stopwatch;
  list: string[];
}

export interface PlaceInput {
  coordinates: string;
  label: string;
}

export interface ListRow {
  key: string;
  text: string;
}

interface TypedInputs {
  number: string;
  slider: string;
  rating: number | null;
  location: PlaceInput;
  list: ListRow[];
}

/** What the editor holds for each type: text exactly as typed, until Save reads it. */
export type InputByType = Omit<ValueByType, keyof TypedInputs> & TypedInputs;

export type FieldType = keyof ValueByType;
export type Value = ValueByType[FieldType];
export type Input = InputByType[FieldType];
export type Values = Record<string, Value>;

export type Direction = 'asc' | 'desc';
export type ViewMode = 'list' | 'grid' | 'table';
export type MediaKind = 'photo' | 'video' | 'sketch' | 'audio';

export type Role =
  | 'title'
  | 'series'
  | 'boxNumber'
  | 'boxCode'
  | 'paid'
  | 'value'
  | 'quantity'
  | 'condition'
  | 'boughtOn'
  | 'variant'
  | 'barcode'
  | 'lentTo'
  | 'soldFor'
  | 'soldOn';

/** Only the items of an owned collection count as owned, or as worth. */
export type CollectionKind = 'owned' | 'wishlist' | 'sold' | 'checklist';

export interface Collection {
  id: string;
  name: string;
  kind: CollectionKind;
  coverMediaId: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface FieldDef {
  id: string;
  collectionId: string;
  name: string;
  type: FieldType;
  order: number;
  required: boolean;
  showInList: boolean;
  searchable: boolean;
  role: Role | null;
  options: string[];
  /** In the order of the options. It may be shorter. */
  optionColors: (TintName | null)[];
  chooseOne: boolean;
  /** Otherwise choices sort in the order of their options. */
  sortsAlphabetically: boolean;
  min: number;
  max: number;
  step: number;
  decimals: number;
  isMoney: boolean;
  /** A code such as EUR. It is only ever a label: nothing is converted. */
  currency: string | null;
}

/** A collection with its fields, in order. */
export interface Template {
  collection: Collection;
  fields: FieldDef[];
}

export interface Item {
  id: string;
  collectionId: string;
  values: Values;
  createdAt: string;
  updatedAt: string;
}

/** One line drawn on a photo. Its points and width are fractions of the photo's width. */
export interface MarkStroke {
  /** x and y in turn. */
  points: number[];
  width: number;
  color: string;
}

/** Kept apart from the photo's pixels, so that they can be hidden or removed. */
export interface Marks {
  strokes: MarkStroke[];
  isHidden: boolean;
}

export interface Media {
  id: string;
  itemId: string;
  kind: MediaKind;
  /** A name inside the media folder, never a path: the folder moves between app updates. */
  localUri: string;
  thumbUri: string | null;
  mime: string;
  bytes: number;
  width: number | null;
  height: number | null;
  durationMs: number | null;
  /** A picture's caption, or a voice note's name. */
  caption: string | null;
  marks: Marks | null;
  createdAt: string;
}

/** An item as it is written: whole, with its media records. */
export interface ItemRecord extends Item {
  media: Media[];
  /** Its row number, which a move or an undo keeps and no other item ever gets. A new item has none. */
  seq?: number;
}

export type MediaById = Record<string, Media>;

export interface Locale {
  tag: string;
  decimalMark: string;
  /** Without it, the language's own. */
  groupMark?: string;
}
