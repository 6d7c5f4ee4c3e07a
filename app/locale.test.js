// A file of its own, since the app reads the locale once and keeps it for as long as it runs.
import { range } from 'es-toolkit';

import { csv } from '@/testing/importing';
import phone from '@/testing/phone';
import { control, openApp, settle, tap, tapAll } from '@/testing/ui/app';

test('in English in Germany, the counts are grouped as the amounts beside them are', async () => {
  Object.assign(phone.state, { locale: 'en-US', region: 'de-DE' });
  await openApp();
  const rows = range(1_001).map((at) => `Owl ${at};2,50`);
  phone.willPickDocument(csv('Name;Paid', ...rows), 'Attic.csv');
  await tap('Import spreadsheet');
  await settle();
  await tapAll('Import 1.001 items', 'Back');
  expect(control(/^Attic, 1\.001 items, paid 2\.502,50,/)).toBeVisible();
});
