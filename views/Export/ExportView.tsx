import { useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { activeFilters, describeFilter } from '@/catalog/filters';
import type { Template } from '@/catalog/types';
import { FieldChecklist } from '@/components/FieldChecklist';
import { LoadedScreen } from '@/components/Loaded';
import { withProgress } from '@/components/overlay';
import { Problem } from '@/components/Problem';
import { Screen, ScrollBody } from '@/components/Screen';
import { Button, Card, Labelled, RadioRow, SwitchRow, Text } from '@/components/themed';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useTemplate } from '@/hooks/useCatalog';
import { useItemQuery, useListing } from '@/hooks/useListing';
import { useCriteria, useStoreValue } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { EXPORTERS, shareWhenUnlocked } from '@/hooks/useTransfers';
import { NO_CRITERIA } from '@/store/criteria';
import { exportFieldsOmitted, exportFormatChosen } from '@/store/preferences';
import { counted, thousands } from '@/utils/words';

const FORMATS = [
  { format: 'csv', label: 'CSV', icon: 'grid', help: 'One row per item, for a spreadsheet' },
  {
    format: 'pdf',
    label: 'PDF',
    icon: 'document',
    help: `One block per item with its first photo, up to ${thousands(LIMITS.pdfItems)} items`,
  },
] as const;

function ExportForm({ template }: { template: Template }): ReactNode {
  const collectionId = template.collection.id;
  const dispatch = useDispatch();
  const { exportFormat, omittedFromExport } = useStoreValue((state) => state.preferences);
  const criteria = useCriteria(collectionId);
  const [appliesFilter, setAppliesFilter] = useState(true);
  const query = { ...useItemQuery(template), ...(appliesFilter ? criteria : NO_CRITERIA) };
  const count = useListing(query).data?.seqs.length;
  const fields = template.fields.filter(({ id }) => !omittedFromExport[collectionId]?.includes(id));
  const conditions = [
    ...(criteria.search.trim() ? [`Search: “${criteria.search.trim()}”`] : []),
    ...activeFilters(criteria.filters, template.fields).map((active) =>
      describeFilter(active, deviceLocale()),
    ),
  ];

  const { submit, failure } = useSubmit(async () => {
    const share = await withProgress(
      'Exporting',
      (job) => EXPORTERS[exportFormat](query, fields, job),
      { cancellable: true },
    );
    await shareWhenUnlocked(share);
  });

  const chooseFields = (chosenIds: string[]) =>
    dispatch(
      exportFieldsOmitted({
        collectionId,
        fieldIds: template.fields.map(({ id }) => id).filter((id) => !chosenIds.includes(id)),
      }),
    );

  return (
    <Screen title="Export">
      <ScrollBody>
        <Card role="radiogroup" aria-label="Format" gap={0} padding={SPACE.tight}>
          {FORMATS.map(({ format, ...row }) => (
            <RadioRow
              key={format}
              {...row}
              selected={format === exportFormat}
              onPress={() => dispatch(exportFormatChosen(format))}
            />
          ))}
        </Card>
        <Labelled label="Fields">
          <FieldChecklist
            fields={template.fields}
            chosenIds={fields.map(({ id }) => id)}
            onChange={chooseFields}
          />
        </Labelled>
        <Card padding={SPACE.tight}>
          <SwitchRow
            label="Apply the current filter"
            help={conditions.join('; ') || 'No search or filter is set'}
            disabled={!conditions.length}
            isOn={appliesFilter && conditions.length > 0}
            onChange={setAppliesFilter}
          />
        </Card>
        {count !== undefined && (
          <Text quiet>{`${counted(count, 'item')}, in the current sort order.`}</Text>
        )}
        <Problem error={failure} />
        <Button label="Export and share" icon="share" tone="confirm" onPress={() => submit()} />
      </ScrollBody>
    </Screen>
  );
}

export function ExportView({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <LoadedScreen query={useTemplate(collectionId)}>
      {(template) => <ExportForm template={template} />}
    </LoadedScreen>
  );
}
