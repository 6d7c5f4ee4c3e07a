import type { ReactNode } from 'react';

import { tableColumns } from '@/catalog/templates';
import { FieldChecklist } from '@/components/FieldChecklist';
import { Sheet, attempt } from '@/components/overlay';
import { Text } from '@/components/themed';
import { useChooseView, useTemplate } from '@/hooks/useCollections';

export function ColumnsSheet({
  collectionId,
  onClose,
}: {
  collectionId: string;
  onClose(): void;
}): ReactNode {
  const { data: template } = useTemplate(collectionId);
  const chooseView = useChooseView(collectionId);
  if (!template) return null;
  const apply = (tableFieldIds: string[]) => {
    if (tableFieldIds.length)
      attempt('Could not keep the columns', () => chooseView({ tableFieldIds, viewMode: 'table' }));
  };
  return (
    <Sheet title="Table columns" onClose={onClose}>
      <FieldChecklist
        fields={template.fields}
        chosenIds={tableColumns(template).map(({ id }) => id)}
        onChange={apply}
      />
      <Text small quiet>
        A table keeps at least one column.
      </Text>
    </Sheet>
  );
}
