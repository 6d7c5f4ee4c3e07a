/**
 * Media last as long as their items. Exports are cleared at the next launch. The reserve takes up
 * room that is given back when the disk is full.
 */
export type Folder = 'media' | 'exports' | 'reserve';

export interface FileReader {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface Patch {
  offset: number;
  bytes: Uint8Array;
}

/** What the phone's file system and the browser's both provide. */
export interface Files {
  /** Moves a temporary file into the media folder and returns its size. */
  adopt(temporaryUri: string, name: string): Promise<number>;
  discardTemporary(uri: string): void;
  copyMedia(from: string, to: string): Promise<void>;
  /** Overwrites parts of a stored file where they are. */
  patchMedia(name: string, patches: Iterable<Patch>): Promise<void>;
  hasMedia(name: string): Promise<boolean>;
  /** Ignores a file that has already gone. */
  remove(folder: Folder, name: string): Promise<void>;
  list(folder: Folder): Promise<string[]>;
  clear(folder: Folder): Promise<void>;
  clearTemporary(): Promise<void>;
  openWriter(folder: Folder, name: string): Promise<FileWriter>;
  openReader(uri: string): Promise<FileReader>;
  /** Null when the file is missing. */
  openMedia(name: string): Promise<FileReader | null>;
  /** An address that image, audio and video components can load. */
  uriOf(folder: Folder, name: string): Promise<string>;
  /** The same, when it is known without waiting. */
  knownUriOf(name: string): string | undefined;
  /** An address that a printed page can load. */
  printableUriOf(jpegName: string): Promise<string>;
}
