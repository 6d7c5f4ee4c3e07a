import { Platform } from 'react-native';

import phone from '@/testing/phone';

import { pickDocument, pickDocuments } from './documents';
import { files } from './files';

test.each([true, false])(
  'a document is read, and no copy stays (can seek: %s)',
  async (canSeek) => {
    phone.state.providerCanSeek = canSeek;
    phone.willPickDocument('Name,Series', 'Shelf.csv');
    const { uri, name } = await pickDocument();
    const reader = await files.openReader(uri);
    const text = Buffer.from(await reader.read(5, 6)).toString();
    expect([name, reader.size, text]).toEqual(['Shelf.csv', 11, 'Series']);

    reader.close();
    files.discardTemporary(uri);
    // On Android the file is the collector's own.
    const own = Platform.OS === 'android' ? [expect.stringMatching(/^provider/)] : [];
    expect(phone.allFiles()).toEqual(own);
  },
);

test('several documents can be picked, or none', async () => {
  phone.willPickDocuments({ 'a.jpg': 'a', 'b.jpg': 'b' });
  expect((await pickDocuments()).map(({ name }) => name)).toEqual(['a.jpg', 'b.jpg']);
  expect([await pickDocuments(), await pickDocument()]).toEqual([[], undefined]);
});

test('a double tap opens one picker', async () => {
  phone.willPickDocument('', 'Shelf.csv');
  const picked = await Promise.all([pickDocument(), pickDocument()]);
  expect(picked).toEqual([expect.objectContaining({ name: 'Shelf.csv' }), undefined]);
});
