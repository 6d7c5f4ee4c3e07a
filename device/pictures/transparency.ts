// Android's JPEG encoder turns transparent pixels black, and the manipulator cannot fill them.
import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { PAPER } from '@/constants/theme';

import { newId } from '../privacy/crypto';
import { files } from '../files/files';
import { bytesOf } from '../files/readFile';
import { writeFile } from '../files/writeFile';

/** JPEG and HEIC, told by their first bytes: a picked file's name and type can be another's. */
const OPAQUE = /^(\xff\xd8|[^]{4}ftyphei[cx])/;

export async function mayBeTransparent(uri: string): Promise<boolean> {
  return !OPAQUE.test(String.fromCharCode(...(await bytesOf(uri, 12))));
}

function flattened(png: Uint8Array, quality: number): Uint8Array {
  const data = Skia.Data.fromBytes(png);
  const picture = Skia.Image.MakeImageFromEncoded(data);
  const surface = picture && Skia.Surface.Make(picture.width(), picture.height());
  if (!surface) throw new Error('There is not enough memory to draw the picture.');
  surface.getCanvas().clear(Skia.Color(PAPER));
  surface.getCanvas().drawImage(picture, 0, 0);
  const drawn = surface.makeImageSnapshot();
  const jpeg = drawn.encodeToBytes(ImageFormat.JPEG, quality * 100);
  for (const object of [drawn, surface, picture, data]) object.dispose();
  return jpeg;
}

/** Returns the address of a temporary JPEG. */
export async function onWhite(pngUri: string, quality: number): Promise<string> {
  const [name, jpeg] = [`${newId()}.jpg`, flattened(await bytesOf(pngUri), quality)];
  await writeFile('exports', name, (write) => write(jpeg));
  return files.uriOf('exports', name);
}
