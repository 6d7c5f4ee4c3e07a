import fs from 'node:fs';
import path from 'node:path';

import { checkPin } from '@/services/pin';
import { openCatalog } from '@/services/lifecycle';
import { launch } from '@/testing/catalog';
import { expectConsistent, readExactly } from '@/testing/contents';
import { atEveryWrite } from '@/testing/faults';
import phone from '@/testing/phone';

import { withSql } from '../connection';

const readSettings = () =>
  withSql((sql) => sql.json('SELECT json_group_object(name, json(value)) FROM settings'));

test.each(['1.0.0', '1.1.0'])(
  'an upgrade from %s that is broken at any write loses nothing',
  async (release) => {
    const fixture = path.join(__dirname, '../../testing/fixtures', release, 'documents');
    const install = () => {
      phone.reset();
      fs.cpSync(fixture, phone.state.documents, { recursive: true });
    };
    install();
    await launch();
    const whole = [await readExactly(), await readSettings()];

    await atEveryWrite({
      start: install,
      operation: async () => (await openCatalog()).tidied,
      async afterRestart() {
        await launch();
        expect([await readExactly(), await readSettings()]).toEqual(whole);
        expect((await checkPin('4321')).isCorrect).toBe(false);
        expect((await checkPin('1234')).isCorrect).toBe(true);
        await expectConsistent();
      },
    });
  },
);

test('a migration carries its own SQL, so that a later column cannot break it', () => {
  const migrations = fs.readdirSync(__dirname).filter((name) => /(?<!^index)\.ts$/.test(name));
  expect(migrations).toContain('second.ts');
  const imported = migrations.flatMap((name) => {
    const source = fs.readFileSync(path.join(__dirname, name), 'utf8');
    return [...source.matchAll(/^import (?!type )[^;]*'(.+)';/gm)].map(([, from]) => from);
  });
  // The rules reach no table.
  expect(imported.filter((from) => !from.startsWith('@/catalog/'))).toEqual([]);
});
