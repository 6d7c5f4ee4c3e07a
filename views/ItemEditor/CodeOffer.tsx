import type { ReactNode } from 'react';

import type { FieldDef } from '@/catalog/types';
import { runOrTell } from '@/components/overlay';
import { Button, Card, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useCodeRemedy } from '@/hooks/useEditor';
import type { EditorSession } from '@/services/editor/session';

import type { FieldFocus } from './fieldFocus';

interface CodeOfferProps {
  session: EditorSession;
  focus: FieldFocus;
  field: FieldDef;
  code: string;
}

/** One tap to keep a box code, such as SE or 027a, that the number field refuses. */
export function CodeOffer({ session, focus, field, code }: CodeOfferProps): ReactNode {
  const remedy = useCodeRemedy(session, field);
  if (!remedy) return null;
  const [reason, label] = remedy.turnsIntoText
    ? [`As text, ${field.name} takes codes like “${code}” too.`, `Make ${field.name} a text field`]
    : [`A lettered number like “${code}” shows in the number’s place.`, 'Keep as lettered number'];
  async function apply(): Promise<void> {
    const holder = await remedy?.apply();
    if (holder) focus.reveal(holder);
  }
  return (
    <Card padding={SPACE.gap} gap={SPACE.tight}>
      <Text small>{reason}</Text>
      <Button
        small
        label={label}
        icon="text"
        onPress={() => runOrTell('Could not keep the code', apply)}
      />
    </Card>
  );
}
