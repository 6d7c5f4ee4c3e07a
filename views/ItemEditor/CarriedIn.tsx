import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { displayValue } from '@/catalog/fields';
import { Button, Text } from '@/components/themed';
import { deviceLocale } from '@/device/system/locale';
import type { EditorSession } from '@/services/editor/session';
import { dotted } from '@/utils/words';

import { TopNote } from './TopNote';

function carriedInWords(session: EditorSession): string {
  const carried = session.carrying.carried.get();
  const fields = session.fields.filter(
    (field) => field.id in carried && isEqual(session.inputOf(field), carried[field.id]!.input),
  );
  const { values } = session.read(fields);
  return dotted(
    ...fields.map((field) => {
      const shown = displayValue(field, values[field.id], deviceLocale());
      return shown && `${field.name}: ${shown}`;
    }),
  );
}

/** Names what was filled in as the form opened. It keeps its words, so that the form keeps its place. */
export function CarriedIn({ session }: { session: EditorSession }): ReactNode {
  const [words, setWords] = useState(() => carriedInWords(session));
  if (!words) return null;
  return (
    <TopNote testID="carried-in" icon="pin">
      <Text small flex={1} numberOfLines={4}>
        {words}
      </Text>
      <Button
        small
        label="Clear"
        aria-label="Clear pinned values"
        tone="neutral"
        onPress={() => {
          session.carrying.clear();
          setWords('');
        }}
      />
    </TopNote>
  );
}
