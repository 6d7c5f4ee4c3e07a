import fs from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { withSql } from '@/db/connection';
import * as space from '@/db/space';
import phone from '@/testing/phone';
import { givenShelf, maybeControl, openApp, settle, textBox } from '@/testing/ui/app';

test('the upgrade from 1.0.0 shows its progress, and then the lock', async () => {
  const fixture = path.join(__dirname, '../../testing/fixtures/1.0.0/documents');
  fs.cpSync(fixture, phone.state.documents, { recursive: true });
  let finishSlowStep;
  jest
    .spyOn(space, 'releaseSpace')
    .mockReturnValue(new Promise((resolve) => (finishSlowStep = resolve)));
  await openApp();
  expect(screen.getByText('Updating your catalogue')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveTextContent('0%');
  finishSlowStep();
  await settle();
  expect(textBox('PIN')).toBeVisible();
});

test('a database from a newer version is refused, and cannot be set aside', async () => {
  await givenShelf();
  await withSql((sql) => sql.exec('PRAGMA user_version = 99'));
  await openApp();
  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
  expect(maybeControl('Set aside and start again')).toBeNull();
});
