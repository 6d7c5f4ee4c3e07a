import fs from 'node:fs';

import phone from '@/testing/phone';
import { pathOf } from '@/testing/standIns/fileSystem';
import { BLACKENED } from '@/testing/standIns/mediaFormats';
import { Skia, loadSkia } from '@/testing/ui/standIns/skia';

import { encodeJpeg } from './images';

test('a transparent file from a backup gets white behind it when it is made smaller or shared', async () => {
  await loadSkia();
  const clear = Skia.Surface.Make(8, 8).makeImageSnapshot().encodeToBytes();
  const { uri } = await encodeJpeg(phone.cacheFile('png', clear), { longestSide: 8, quality: 0.9 });

  const jpeg = fs.readFileSync(pathOf(uri));
  expect(jpeg.includes(BLACKENED)).toBe(false);
  const pixels = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg)).readPixels();
  expect(Math.min(...pixels)).toBeGreaterThan(240);
});
