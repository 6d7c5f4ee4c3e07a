import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { runOrTell, tell, withProgress } from '@/components/overlay';
import { Section } from '@/components/Section';
import { Button, Text } from '@/components/themed';
import { pickDocuments } from '@/device/files/documents';
import { counted } from '@/utils/words';

import type { PartProps } from './parts';
import { RowList, inRowOrder } from './RowList';

export function Pictures({ file, preview, choices, choose }: PartProps): ReactNode {
  const { columns } = preview.main;
  const writes = preview.parts.flatMap((part) => part.writes);
  const missingPictures = preview.parts.flatMap((part) => part.missingPictures);
  if (!columns.some(({ field }) => field?.type === 'photos')) return null;
  if (!missingPictures.length && !choices.pictures.length) return null;
  const found = sumBy(writes, ({ pictures }) => sumBy(pictures, ({ files }) => files.length));

  const missing = missingPictures.length;
  const notFound = missing ? `, ${counted(missing, 'name')} not found` : '';

  const pick = () =>
    runOrTell('Could not open the pictures', async () => {
      const documents = await pickDocuments();
      if (!documents.length) return;
      const pictures = await withProgress('Looking for pictures', (job) =>
        file.pictures.add(documents, job),
      );
      if (pictures.length) choose({ pictures });
      else await tell('No pictures there', 'Choose picture files, or a ZIP file that holds them.');
    });

  return (
    <Section
      title="Photos"
      help="Choose the pictures that the rows name, or a ZIP file of them. A name that is not found is kept in a new item’s notes."
    >
      <Button label="Choose pictures" icon="images" onPress={pick} />
      {choices.pictures.length ? (
        <>
          <Text>{`${counted(found, 'picture')} to add${notFound}.`}</Text>
          <RowList
            entries={inRowOrder(missingPictures)}
            lineOf={({ row, name, isInDoubt }) => [
              row,
              name,
              ...(isInDoubt
                ? [
                    'In doubt: several files or rows have this name. Choose a ZIP with their folders.',
                  ]
                : []),
            ]}
          />
        </>
      ) : (
        <Text>{`The rows name ${counted(missing, 'picture')}.`}</Text>
      )}
    </Section>
  );
}
