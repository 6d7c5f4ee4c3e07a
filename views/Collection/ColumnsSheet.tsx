import type { ReactNode } from 'react';

import { tableColumns } from '@/catalog/order/views';
import { FieldChecklist } from '@/components/FieldChecklist';
import { Sheet } from '@/components/overlay';
import { Text } from '@/components/themed';
import { useTemplate } from '@/hooks/useCatalog';
import { useChooseView, useView } from '@/hooks/useView';

export function ColumnsSheet({
  collectionId,
  onClose,
}: {
  collectionId: string;
  onClose(): void;
}): ReactNode {
  const { data: template } = useTemplate(collectionId);
  const chooseView = useChooseView(collectionId);
  const view = useView(collectionId);
  if (!template) return null;
  const apply = (tableFieldIds: string[]) => {
    if (tableFieldIds.length) chooseView({ tableFieldIds, viewMode: 'table' });
  };
  return (
    <Sheet title="Table columns" onClose={onClose}>
      <FieldChecklist
        fields={template.fields}
        chosenIds={tableColumns(template.fields, view).map(({ id }) => id)}
        onChange={apply}
      />
      <Text small quiet>
        A table keeps at least one column.
      </Text>
    </Sheet>
  );
}
