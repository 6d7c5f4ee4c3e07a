// The pictures that the collector picks for an import, loose or in a ZIP.
import { once } from 'es-toolkit';

import { extensionOf } from '@/catalog/export/fileNames';
import { isPictureName } from '@/catalog/spreadsheet/pictures';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/device/privacy/crypto';
import type { PickedDocument } from '@/device/files/documents';
import { files } from '@/device/files/files';
import { writeFile } from '@/device/files/writeFile';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { discardTemporary } from '../media/mediaFiles';
import { importPhoto, type NewMedia } from '../media/mediaImport';
import { DamagedEntry, entriesOf, type ZipEntry } from '../zip/readZip';

export interface PictureFile {
  /** With its folders, where it comes from a ZIP. */
  name: string;
  /** For the preview. It lasts until the import is over. */
  address(): Promise<string>;
  store(job: Job): Promise<NewMedia>;
}

/** A Mac adds a twin of this form for each file that it zips. */
const MAC_TWIN = /(?:^|\/)\._/;

const photoFrom = (uri: string, name: string) =>
  importPhoto({ uri, name, mime: null, durationMs: null }, `“${name}”`);

async function unpacked({ path, size, unpack }: ZipEntry, job: Job) {
  if (size > LIMITS.zippedPictureBytes) {
    throw new Refusal(`“${path}” is larger than ${LIMITS.zippedPictureBytes / 2 ** 20} MB.`);
  }
  const name = `${newId()}.${extensionOf(path, 'jpg')}`;
  await writeFile('exports', name, (write) => unpack(write, job)).catch((error: unknown) => {
    throw error instanceof DamagedEntry ? new Refusal(error.message, { cause: error }) : error;
  });
  const uri = await files.uriOf('exports', name);
  async function remove() {
    discardTemporary(uri);
    await files.remove('exports', name).catch(() => undefined);
  }
  return { uri, remove };
}

/** Holds the ZIPs open until the import is over. */
export class PickedPictures {
  private picked: PictureFile[] = [];
  private readonly endings: (() => unknown)[] = [];

  /** Resolves with all the pictures picked so far. */
  async add(documents: PickedDocument[], job: Job = {}): Promise<PictureFile[]> {
    this.endings.push(
      ...documents.map(
        ({ uri }) =>
          () =>
            discardTemporary(uri),
      ),
    );
    const added: PictureFile[][] = [];
    for (const document of documents) added.push(await this.picturesIn(document, job));
    // A name that is picked again replaces the earlier file. Two of one name in one go stay two.
    const names = new Set(added.flat().map(({ name }) => name));
    this.picked = this.picked.filter(({ name }) => !names.has(name)).concat(added.flat());
    return this.picked;
  }

  close(): void {
    this.endings
      .splice(0)
      .reverse()
      .forEach((end) => void end());
  }

  private async picturesIn({ uri, name }: PickedDocument, job: Job): Promise<PictureFile[]> {
    if (isPictureName(name))
      return [{ name, address: async () => uri, store: () => photoFrom(uri, name) }];
    const reader = await files.openReader(uri);
    this.endings.push(() => reader.close());
    const pictures: PictureFile[] = [];
    for await (const entry of entriesOf(reader, `“${name}”`, job)) {
      if (isPictureName(entry.path) && !MAC_TWIN.test(entry.path))
        pictures.push(this.zipped(entry));
    }
    return pictures;
  }

  private zipped(entry: ZipEntry): PictureFile {
    return {
      name: entry.path,
      address: once(async () => {
        const { uri, remove } = await unpacked(entry, {});
        this.endings.push(remove);
        return uri;
      }),
      async store(job) {
        const { uri, remove } = await unpacked(entry, job);
        return photoFrom(uri, entry.path).finally(remove);
      },
    };
  }
}
