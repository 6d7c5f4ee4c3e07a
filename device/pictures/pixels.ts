import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { PictureRef } from 'expo-camera';

import type { Pixels } from '@/catalog/media/pixels';

import { files } from '../files/files';
import { bytesOf } from '../files/readFile';
import { SMALL_SIDE } from './imageTypes';
import { encodeJpeg } from './images';

/** The manipulator shrinks the picture off the main thread, but only Skia hands over pixels. */
export async function decodeSmall(source: string | PictureRef): Promise<Pixels> {
  const { uri } = await encodeJpeg(source, {
    longestSide: SMALL_SIDE,
    quality: 0.95,
    isOpaque: true,
  });
  const jpeg = await bytesOf(uri).finally(() => files.discardTemporary(uri));
  const data = Skia.Data.fromBytes(jpeg);
  const picture = Skia.Image.MakeImageFromEncoded(data);
  try {
    const size = { width: picture?.width() ?? 0, height: picture?.height() ?? 0 };
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const rgba = picture?.readPixels(0, 0, { ...size, ...format });
    if (!rgba) throw new Error('The picture could not be decoded.');
    return { ...size, rgba: rgba as Uint8Array };
  } finally {
    picture?.dispose();
    data.dispose();
  }
}
