import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { runOrTell, tell, withProgress } from '@/components/overlay';
import { Section } from '@/components/Section';
import { Button, Text } from '@/components/themed';
import { pickDocuments } from '@/device/files/documents';
import type { OpenImport } from '@/services/importing/openImport';
import { counted } from '@/utils/words';

import type { PartProps } from './parts';
import { RowList } from './RowList';

export function Pictures({
  file,
  preview,
  choices,
  choose,
}: PartProps & { file: OpenImport }): ReactNode {
  const { columns } = preview.main;
  const writes = preview.parts.flatMap((part) => part.writes);
  const missingPictures = preview.parts.flatMap((part) => part.missingPictures);
  if (!columns.some(({ field }) => field?.type === 'photos')) return null;
  const found = sumBy(writes, ({ pictures }) => sumBy(pictures, ({ files }) => files.length));

  const missing = missingPictures.length;
  const notFound = missing ? `, ${counted(missing, 'name')} not found` : '';

  const pick = () =>
    runOrTell('Could not open the pictures', async () => {
      const documents = await pickDocuments();
      if (!documents.length) return;
      const pictures = await withProgress('Looking for pictures', () =>
        file.pictures.add(documents),
      );
      if (pictures.length) choose({ pictures });
      else await tell('No pictures there', 'Choose picture files, or a ZIP file that holds them.');
    });

  return (
    <Section title="Photos" help="Choose the pictures that the rows name, or a ZIP file of them.">
      <Button label="Choose pictures" icon="images" onPress={pick} />
      {choices.pictures.length ? (
        <>
          <Text>{`${counted(found, 'picture')} to add${notFound}.`}</Text>
          <RowList entries={missingPictures} lineOf={({ row, name }) => [row, name]} />
        </>
      ) : (
        <Text>{`The rows name ${counted(missing, 'picture')}.`}</Text>
      )}
    </Section>
  );
}
