// The pictures that the collector picks for an import, loose or in a ZIP.
import type { FileEntry } from '@zip.js/zip.js';

import { extensionOf } from '@/catalog/export/fileNames';
import { isPictureName } from '@/catalog/spreadsheet/pictures';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/device/privacy/crypto';
import type { PickedDocument } from '@/device/files/documents';
import { files } from '@/device/files/files';
import type { FileReader } from '@/device/files/fileTypes';
import { writeFile } from '@/device/files/writeFile';
import { Cancelled, Refusal, isStorageFull } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { discardTemporary } from '../media/mediaFiles';
import { importPhoto, type NewMedia } from '../media/mediaImport';
import { filesIn } from '../zip/entries';
import { cancellable, zipSink } from '../zip/streams';

export interface PictureFile {
  /** With its folders, where it comes from a ZIP. */
  name: string;
  store(job: Job): Promise<NewMedia>;
}

/** A Mac adds a twin of this form for each file that it zips. */
const MAC_TWIN = /(?:^|\/)\._/;

const photoFrom = (uri: string, name: string) =>
  importPhoto({ uri, name, mime: null, durationMs: null }, `“${name}”`);

async function storeEntry(entry: FileEntry, job: Job): Promise<NewMedia> {
  const { filename, uncompressedSize } = entry;
  if (uncompressedSize > LIMITS.zippedPictureBytes) {
    throw new Refusal(`“${filename}” is larger than ${LIMITS.zippedPictureBytes / 2 ** 20} MB.`);
  }
  const unpacked = `${newId()}.${extensionOf(filename, 'jpg')}`;
  await writeFile('exports', unpacked, (write) =>
    entry.getData(zipSink(cancellable(write, job)), { checkCrc32: true }),
  ).catch((error: unknown) => {
    if (error instanceof Cancelled || isStorageFull(error)) throw error;
    throw new Refusal(`“${filename}” could not be unpacked.`, { cause: error });
  });
  const uri = await files.uriOf('exports', unpacked);
  try {
    return await photoFrom(uri, filename);
  } finally {
    discardTemporary(uri);
    await files.remove('exports', unpacked).catch(() => undefined);
  }
}

/** Holds the ZIPs open until the import is over. */
export class PicturePile {
  private readonly byName = new Map<string, PictureFile>();
  private readonly readers: FileReader[] = [];
  private readonly uris: string[] = [];

  /** Resolves with all the pictures picked so far. */
  async add(documents: PickedDocument[]): Promise<PictureFile[]> {
    this.uris.push(...documents.map(({ uri }) => uri));
    for (const document of documents) {
      for (const picture of await this.picturesIn(document)) this.byName.set(picture.name, picture);
    }
    return [...this.byName.values()];
  }

  close(): void {
    this.readers.splice(0).forEach((reader) => reader.close());
    this.uris.splice(0).forEach(discardTemporary);
  }

  private async picturesIn({ uri, name }: PickedDocument): Promise<PictureFile[]> {
    if (isPictureName(name)) return [{ name, store: () => photoFrom(uri, name) }];
    const reader = await files.openReader(uri);
    this.readers.push(reader);
    const pictures: PictureFile[] = [];
    for await (const entry of filesIn(reader, name)) {
      if (!isPictureName(entry.filename) || MAC_TWIN.test(entry.filename)) continue;
      pictures.push({ name: entry.filename, store: (job) => storeEntry(entry, job) });
    }
    return pictures;
  }
}
