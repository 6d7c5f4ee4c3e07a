import type { ReactNode } from 'react';

import type { FieldDef } from '@/catalog/types';
import { Text } from '@/components/themed';
import { useAlreadyOwned, type EditorSession } from '@/hooks/useEditor';

export function AlreadyOwned({
  session,
  field,
}: {
  session: EditorSession;
  field: FieldDef;
}): ReactNode {
  const places = useAlreadyOwned(session, field).map(({ collectionName, count }) =>
    count > 1 ? `${collectionName} (${count})` : collectionName,
  );
  return (
    places.length > 0 && <Text small quiet role="status">{`Already in ${places.join(', ')}`}</Text>
  );
}
