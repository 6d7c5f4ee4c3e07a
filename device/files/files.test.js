import fs from 'node:fs';

import { range } from 'es-toolkit';

import phone from '@/testing/phone';
import { pathOf } from '@/testing/standIns/fileSystem';

import { files } from './files';
import { bytesOf } from './readFile';
import { writeFile } from './writeFile';

test('a large file is written and read whole, in slices that Android can hold', async () => {
  const bytes = Uint8Array.from({ length: 2.5 * 2 ** 20 }, (_, at) => at % 251);
  await writeFile('exports', '100% #1?.pdf', (write) => write(bytes));
  const written = fs.readFileSync(pathOf(await files.uriOf('exports', '100% #1?.pdf')));
  expect(written.equals(bytes)).toBe(true);
  expect(written.equals(await bytesOf(await files.uriOf('exports', '100% #1?.pdf')))).toBe(true);
});

test('listing and addressing pictures parses no address for each', async () => {
  fs.mkdirSync(phone.mediaPath());
  for (const at of range(50)) fs.writeFileSync(phone.mediaPath(`${at}.jpg`), '');
  const uris = (await files.list('media')).map(files.knownUriOf);
  expect(uris.filter((uri) => fs.existsSync(pathOf(uri)))).toHaveLength(50);
  expect(phone.state.addressesParsed).toBeLessThan(5);
});
