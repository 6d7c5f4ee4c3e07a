import { useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { describeConditions } from '@/catalog/finding/describeQuery';
import { namesOwner, pictureFields } from '@/catalog/pdf/layouts';
import type { Template } from '@/catalog/types';
import { BottomBar } from '@/components/BottomBar';
import { FieldChecklist } from '@/components/FieldChecklist';
import { LoadedScreen } from '@/components/Loaded';
import { withProgress } from '@/components/overlay';
import { Problem } from '@/components/Problem';
import { Screen, ScrollBody } from '@/components/Screen';
import { Button, Card, Column, Labelled, RadioRow, SwitchRow, Text } from '@/components/themed';
import { LIMITS } from '@/constants/limits';
import type { Routes } from '@/constants/routes';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { shareWhenUnlocked } from '@/hooks/useAppLock';
import { useTemplate } from '@/hooks/useCatalog';
import { useExport, useExportCount, useExportFields } from '@/hooks/useExport';
import { useItemQuery } from '@/hooks/useListing';
import { useSelectedSeqs } from '@/hooks/useSelection';
import { useStoreValue } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import type { ExportCount } from '@/services/export/exportedRows';
import { NO_CRITERIA } from '@/store/criteria';
import { exportChosen } from '@/store/preferences';
import { counted, thousands } from '@/utils/words';

import { LayoutChoice, OwnerLine } from './PdfOptions';

const FORMATS = [
  { format: 'csv', label: 'CSV', icon: 'list', help: 'One row per item, for any spreadsheet' },
  {
    format: 'excel',
    label: 'Excel',
    icon: 'grid',
    help: 'Real numbers and dates, and codes that keep their zeros',
  },
  {
    format: 'pdf',
    label: 'PDF',
    icon: 'document',
    help: `Totals and photos, up to ${thousands(LIMITS.pdfItems)} items`,
  },
] as const;

function describeCount({ count, total }: ExportCount, isOfSelection?: boolean): string {
  if (isOfSelection) return counted(count, 'selected item');
  return count < total
    ? `${thousands(count)} of ${counted(total, 'item')}`
    : counted(count, 'item');
}

interface ExportFormProps {
  template: Template;
  isOfSelection?: boolean;
}

function ExportForm({ template, isOfSelection }: ExportFormProps): ReactNode {
  const dispatch = useDispatch();
  const preferences = useStoreValue((state) => state.preferences);
  const { exportFormat, pdfLayout, pdfHasAllPhotos, pdfOwner } = preferences;
  const layout = exportFormat === 'pdf' ? pdfLayout : null;
  const { offered, chosen, choose } = useExportFields(template, layout);

  const shown = useItemQuery(template);
  const selected = useSelectedSeqs(template.collection.id);
  const conditions = describeConditions(shown, deviceLocale());
  const [appliesFilter, setAppliesFilter] = useState(true);
  const whole = { ...shown, ...NO_CRITERIA };
  // A selection can span several searches.
  const query = isOfSelection ? { ...whole, among: selected } : appliesFilter ? shown : whole;
  const count = useExportCount(query);
  const runExport = useExport(exportFormat);

  // A refusal is about the choices that it was given, and goes when they change.
  const choices = JSON.stringify([exportFormat, layout, chosen.map(({ id }) => id), appliesFilter]);
  const [tried, setTried] = useState('');
  const { submit, failure } = useSubmit(async () => {
    setTried(choices);
    const pdf = { layout: pdfLayout, hasAllPhotos: pdfHasAllPhotos, owner: pdfOwner };
    const share = await withProgress('Exporting', (job) => runExport(query, chosen, job, pdf), {
      cancellable: true,
    });
    await shareWhenUnlocked(share);
  });

  const offersAllPhotos = layout === 'blocks' && pictureFields(chosen).length > 0;
  return (
    <Screen title="Export">
      <ScrollBody>
        <Card role="radiogroup" aria-label="Format" gap={0} padding={SPACE.tight}>
          {FORMATS.map(({ format, ...row }) => (
            <RadioRow
              key={format}
              {...row}
              selected={format === exportFormat}
              onPress={() => dispatch(exportChosen({ exportFormat: format }))}
            />
          ))}
        </Card>
        {layout && <LayoutChoice layout={layout} />}
        {layout && namesOwner(layout) && <OwnerLine />}
        <Labelled label="Fields">
          <FieldChecklist
            fields={offered}
            chosenIds={chosen.map(({ id }) => id)}
            onChange={choose}
          />
        </Labelled>
        {(offersAllPhotos || !isOfSelection) && (
          <Card gap={0} padding={SPACE.tight}>
            {offersAllPhotos && (
              <SwitchRow
                label="All photos"
                help="Otherwise only the first of each item"
                isOn={pdfHasAllPhotos}
                onChange={(isOn) => dispatch(exportChosen({ pdfHasAllPhotos: isOn }))}
              />
            )}
            {!isOfSelection && (
              <SwitchRow
                label="Apply the current filter"
                help={conditions.join('; ') || 'No search or filter is set'}
                disabled={!conditions.length}
                isOn={appliesFilter && conditions.length > 0}
                onChange={setAppliesFilter}
              />
            )}
          </Card>
        )}
      </ScrollBody>
      <BottomBar>
        <Column gap={SPACE.hair} padding={SPACE.hair}>
          <Problem error={tried === choices && failure} />
          <Text small quiet centered>
            {count
              ? `${describeCount(count, isOfSelection)}, in the current sort order.`
              : 'Counting…'}
          </Text>
          <Button label="Export and share" icon="share" tone="confirm" onPress={() => submit()} />
        </Column>
      </BottomBar>
    </Screen>
  );
}

export function ExportView({ collectionId, isOfSelection }: Routes['Export']): ReactNode {
  return (
    <LoadedScreen query={useTemplate(collectionId)}>
      {(template) => <ExportForm template={template} isOfSelection={isOfSelection} />}
    </LoadedScreen>
  );
}
